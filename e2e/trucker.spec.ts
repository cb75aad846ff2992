import { button, setOffline } from './support/controls';
import { expect, expectSoundScreen, test } from './support/test';

const KM_PER_DEGREE = 111.195;
const SITE = { site_lat: 51.5432, site_lng: -0.1234 };
const northOfSite = (km) => ({ base_lat: SITE.site_lat + km / KM_PER_DEGREE, base_lng: SITE.site_lng });

const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function choose(page, field, option) {
  await button(page, new RegExp(`^${field}:`)).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('acceptance check 4: only the trucker whose radius holds the site sees the job and is alerted', async ({
  market,
  openAs,
}) => {
  const near = await market.trucker({ ...northOfSite(40), approval: 'pending' });
  const far = await market.trucker(northOfSite(80));
  const [a, b] = [await openAs(near, '/jobs'), await openAs(far, '/jobs')];

  await expect(a.getByText('Awaiting approval.')).toBeVisible();
  await expectSoundScreen(a, 'jobs-pending');
  const decide = (decision) => market.operator.post(`/operator/truckers/${near.id}/approval`, decision);
  await decide({ approval: 'rejected', reason: 'The plate is incomplete.' });
  await expect(a.getByText('The plate is incomplete.', { exact: true })).toBeVisible();
  await expect(a.getByRole('link', { name: 'Edit and resubmit' })).toHaveAttribute('href', '/profile/edit');
  await decide({ approval: 'approved' });
  await expect(a.getByText('No open jobs near you')).toBeVisible();
  await expect(b.getByText('No open jobs near you')).toBeVisible();

  const order = await market.order(await market.client(), await market.product(), { quantity: 4500 });
  await expect(a.getByTestId('banner').filter({ hasText: /new job/i })).toBeVisible();
  const job = a.getByRole('link', { name: /4,500 × Sample facing brick/ }).and(a.locator('[href^="/jobs/"]'));
  await expect(job).toContainText(/3 truckloads.*0 bids.*40\.\d km/);
  await expectSoundScreen(a, 'jobs');

  await b.reload();
  await expect(b.getByText('No open jobs near you')).toBeVisible();
  expect((await far.all('/notifications')).map(({ kind }) => kind)).not.toContain('job_new');
  await b.goto(`/jobs/${order.id}`);
  await expect(b.getByText("This job isn't open to you")).toBeVisible();

  await a.getByRole('tab', { name: 'Schedule' }).click();
  await a.getByRole('switch', { name: /Available for jobs/ }).click();
  await a.getByRole('tab', { name: 'Job board' }).click();
  await expect(a.getByText('You are unavailable')).toBeVisible();
  await expectSoundScreen(a, 'jobs-unavailable');
  await a.getByRole('switch', { name: /Available for jobs/ }).click();
  await expect(job).toBeVisible();
});

test("a trucker in another zone bids around a booked job on the day the market's clocks change", async ({
  market,
  openAs,
}) => {
  await market.setClock('2027-03-25T09:00:00Z');
  const day = { wanted_date: '2027-03-28' };
  const slot = { slot_start: '2027-03-28T07:00:00Z', slot_end: '2027-03-28T09:00:00Z' };
  const {
    trucker,
    client,
    product,
    order: booked,
  } = await market.orderAt('confirmed', { order: day, bid: slot });
  const order = await market.order(client, product, {
    ...day,
    quantity: 4500,
    access_options: ['narrow_access'],
  });
  const phone = await openAs(trucker, '/jobs', { timezoneId: 'America/Los_Angeles' });
  const ownBid = async () => (await trucker.get(`/jobs/${order.id}`)).my_bid;

  await phone.getByRole('link', { name: /4,500 ×/ }).click();
  await expect(phone.getByText('9.9 t in 3 truckloads')).toBeVisible();
  await expect(phone.getByText('2,000 bricks, 4.4 t')).toBeVisible();
  await expect(phone.getByTestId('marker-site')).toHaveAttribute('data-lat', '51.54');
  await expect(phone.getByText('12 Sample Street')).toHaveCount(0);
  await expect(phone.getByText('For all 3 loads, from £0.01 to £38,250.00.')).toBeVisible();
  await expectSoundScreen(phone, 'job');

  const fee = phone.getByLabel('Fee', { exact: true });
  for (const [typed, message] of [
    ['', 'Fee is required'],
    ['0', 'The fee must be more than 0.'],
    ['38250.01', 'The fee can be at most £38,250.00, 10 times the price of the bricks.'],
    ['12.3456', 'Use at most 2 decimal places'],
  ]) {
    await fee.fill(typed);
    await button(phone, 'Submit bid').click();
    await expect(phone.getByText(message)).toBeVisible();
  }
  for (const [typed, read, perLoad] of [
    ['$1,250.00', '1,250.00', '£416.67'],
    ['350.5', '350.50', '£116.83'],
    ['350,50', '350.50', '£116.83'],
  ]) {
    await fee.fill(typed);
    await expect(phone.getByText(`Read as ${read}`)).toBeVisible();
    await expect(phone.getByText(perLoad, { exact: true })).toBeVisible();
  }

  await expect(button(phone, 'Start: 10:00')).toBeVisible();
  await choose(phone, 'Start', '07:30');
  await expect(phone.getByText(`That slot overlaps your job ${booked.reference}`)).toBeVisible();
  await expectSoundScreen(phone, 'job-clash');
  await button(phone, /^Start:/).click();
  await expect(phone.getByRole('radio', { name: '07:30' })).toBeInViewport();
  await expect(phone.getByRole('radio')).toHaveCount(46);
  await expectSoundScreen(phone, 'job-start');
  await phone.getByRole('radio', { name: '00:30' }).click();
  await choose(phone, 'Length', '2 h, until 03:30');
  await phone.getByLabel('Note (optional)').fill('Crane on board');

  await setOffline(phone, true);
  await button(phone, 'Submit bid').click();
  await expect(phone.getByRole('alert').getByText("You're offline")).toBeVisible();
  await setOffline(phone, false);
  await expect(phone.getByTestId('offline-strip')).toBeHidden();
  await button(phone, 'Submit bid').click();
  await expect(phone.getByText('Your bid is in')).toBeVisible();
  expect(await ownBid()).toMatchObject({
    fee_minor: 35050,
    slot_start: '2027-03-28T00:30:00.000Z',
    slot_end: '2027-03-28T02:30:00.000Z',
    note: 'Crane on board',
  });
  await expect(phone.getByRole('link', { name: 'Chat with the client' })).toBeVisible();
  await expectSoundScreen(phone, 'job-bid');

  await button(phone, 'Withdraw').click();
  await button(phone, 'Withdraw bid').click();
  await expect(phone.getByText(/^You withdrew your bid/)).toBeVisible();
  await button(phone, 'Submit bid').click();
  await button(phone, 'Edit bid').click();
  await fee.fill('19.99');
  await button(phone, 'Save bid').click();
  await expect(phone.getByText('Your bid is in')).toBeVisible();
  expect(await ownBid()).toMatchObject({ fee_minor: 1999, status: 'active' });

  await market.accept(client, await ownBid());
  await phone.getByRole('link', { name: 'Open delivery' }).click();
  await expect(shown(phone, 'Awaiting payment')).toBeVisible();
  await expect(shown(phone, '12 Sample Street')).toBeVisible();

  await phone.goto('/schedule');
  await expect(phone.getByRole('main').getByRole('link')).toHaveText([
    /00:30–03:30.*Awaiting payment.*£19\.99/,
    /08:00–10:00.*Confirmed.*£350\.00/,
  ]);
  await expectSoundScreen(phone, 'schedule');

  await phone.getByRole('link', { name: /08:00–10:00/ }).click();
  await button(phone, 'Cancel job').click();
  await expect(
    phone.getByText(/gets £350\.00 back, and the cancellation shows on your profile/),
  ).toBeVisible();
  await expectSoundScreen(phone, 'delivery-cancel');
  await button(phone, 'Yes, cancel').click();
  await button(phone, 'See my bids').click();
  await expect(phone.getByRole('main').getByRole('link')).toHaveText([
    /Won.*£19\.99/,
    /You cancelled.*£350\.00/,
  ]);
  await expectSoundScreen(phone, 'bids');
});
