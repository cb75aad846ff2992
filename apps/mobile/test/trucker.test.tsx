import { fireEvent, screen } from '@testing-library/react-native';
import { phoneIn } from '@/screens/delivery/phone-links';
import { lengthChoices, startChoices, suggestSlot } from '@/screens/jobs/slot-choices';
import { currentAddress, openApp } from './support/app';
import { addProduct, placeOrder } from './support/orders';
import { standIn } from './support/server';

const server = standIn();
const HOUR = 3_600_000;
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

describe('screens', () => {
  let product;
  beforeAll(async () => (product = await addProduct(server)));

  test('the board says why it is closed', async () => {
    const trucker = await server.market.trucker({ approval: 'pending' });
    await openApp('/jobs', trucker);
    await screen.findByText('Awaiting approval.');

    await server.operator.post(`/operator/truckers/${trucker.id}/approval`, { approval: 'approved' });
    await screen.findByText('No open jobs near you');

    await trucker.post('/me/deletion', { password: trucker.password });
    screen.unmount();
    await openApp('/jobs');
    expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
  });

  test('a trucker bids from the board, and sees the bid lose', async () => {
    const trucker = await server.market.trucker();
    const order = await placeOrder(server, server.client, product, { quantity: 3000 });
    await openApp('/jobs', trucker);
    fireEvent.press(await screen.findByText('3,000 × Red facing brick'));

    expect(await screen.findByText('6.6 t in 2 truckloads')).toBeOnTheScreen();
    expect(screen.getByText('To be confirmed')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Fee'), '0.57');
    expect(await screen.findByText('$0.29')).toBeOnTheScreen();
    await press('Submit bid');
    await screen.findByText('Your bid is in');
    expect((await trucker.get(`/jobs/${order.id}`)).my_bid).toMatchObject({
      fee_minor: 57,
      slot_start: `${order.wanted_date}T08:00:00.000Z`,
    });

    await server.market.accept(server.client, await server.market.bid(server.trucker, order));
    await screen.findByText('The client chose another bid.');
    expect(screen.queryByRole('button', { name: 'Edit bid' })).toBeNull();
    screen.unmount();
    await openApp('/bids');
    expect(await screen.findByText('Lost to another bid')).toBeOnTheScreen();
  });

  test('the schedule follows a job from awaiting payment to the past', async () => {
    const trucker = await server.market.trucker();
    const order = await placeOrder(server, server.client, product);
    await server.market.accept(server.client, await server.market.bid(trucker, order));
    await openApp('/schedule', trucker);
    await screen.findByText('Awaiting payment');

    await server.market.pay(server.client, order);
    await screen.findByText('Confirmed');
    await server.market.step(trucker, order, 'loaded');
    await server.client.post(`/orders/${order.id}/cancel`, {});
    await screen.findByText('No jobs booked');

    fireEvent.press(screen.getByRole('tab', { name: 'Past' }));
    fireEvent.press(await screen.findByText('$175.00'));
    expect(await screen.findByText(/You are owed \$175\.00/)).toBeOnTheScreen();
    expect(currentAddress()).toBe(`/deliveries/${order.id}`);
    expect(screen.queryByText('12 Kiln Lane')).toBeNull();
  });
});

describe('slots', () => {
  const london = { time_zone: 'Europe/London', locale: 'en-GB' };
  const labels = (choices) => choices.map(({ label }) => label);

  test('the hour that the clocks skip is not offered, and the one they repeat is told apart', () => {
    expect(labels(startChoices('2027-03-28', london, [], [])).slice(0, 3)).toEqual([
      '00:00',
      '00:30',
      '02:00',
    ]);
    const autumn = startChoices('2027-10-31', london, [], []);
    expect(new Set(labels(autumn)).size).toBe(50);
    expect(autumn).toContainEqual({
      value: '2027-10-31T00:00:00.000Z',
      label: '01:00 (before the clocks go back)',
    });
    expect(autumn).toContainEqual({
      value: '2027-10-31T01:00:00.000Z',
      label: '01:00 (after the clocks go back)',
    });
  });

  test('lengths run from 30 minutes to 16 hours, in elapsed time', () => {
    const lengths = labels(lengthChoices('2027-03-27T22:00:00.000Z', london, HOUR));
    expect([lengths[0], lengths.at(-1)]).toEqual(['30 min, until 22:30', '16 h, until 15:00 next day']);
  });

  test('the suggestion avoids booked jobs, falling back to before the morning', () => {
    const booked = [{ slot_start: '2027-01-12T07:00:00.000Z', slot_end: '2027-01-13T01:00:00.000Z' }];
    expect(suggestSlot('2027-01-12', 'Europe/London', 1.7 * HOUR, booked)).toEqual({
      slot_start: '2027-01-12T05:00:00.000Z',
      slot_end: '2027-01-12T07:00:00.000Z',
    });
  });
});

test.each([
  ['Sam, 07700 900123', '07700 900123'],
  ['Gate 2 07700 900123', '07700 900123'],
  ['Site office (+44) 20 7946 0000, after 8', '(+44) 20 7946 0000'],
  ['Ana (415) 555-0100', '(415) 555-0100'],
  ['Ask for Sam at plot 12', undefined],
])('the number to dial in %j', (contact, phone) => expect(phoneIn(contact)).toBe(phone));
