import { existsSync } from 'node:fs';
import { DAY, HOUR } from '@brickbid/domain/time';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { refusal, statusesOf } from './support/expectations';
import { TINY_PHOTO } from './support/market';
import { startMarket } from './support/server';

const at = (time: string) => `2027-03-01T${time}.000Z`;

async function startAt(status: 'bid_accepted' | 'confirmed' | 'in_transit' | 'delivered') {
  const market = await startMarket();
  await market.setClock(at('10:01:10'));
  const made = await market.orderAt(status);
  return { market, ...made, path: `/orders/${made.order.id}` };
}

describe('steps', () => {
  test('come in order, each from its own party', async () => {
    const { market, client, trucker, order, path } = await startAt('confirmed');
    expect(await refusal(trucker.send('POST', `${path}/steps`, { step: 'depart' }))).toBe('409 wrong_status');
    expect(await refusal(client.send('POST', `${path}/steps`, { step: 'loaded' }))).toBe('403 wrong_role');
    await market.step(trucker, order, 'loaded');
    expect((await market.step(trucker, order, 'depart')).actions).toEqual(['arrived', 'delivered', 'report']);
    expect(await refusal(client.send('POST', `${path}/cancel`))).toBe('409 wrong_status');
    expect(await market.step(trucker, order, 'arrived')).toMatchObject({
      status: 'in_transit',
      arrived_at: at('10:01:10'),
    });
    expect(await refusal(trucker.send('POST', `${path}/steps`, { step: 'arrived' }))).toBe(
      '409 wrong_status',
    );
  });

  test("Delivered needs the trucker's own photo", async () => {
    const { market, client, trucker, path } = await startAt('in_transit');
    const { body: someoneElses } = await (await market.trucker()).upload(TINY_PHOTO);
    for (const photo_id of [undefined, someoneElses.id]) {
      expect(await refusal(trucker.send('POST', `${path}/steps`, { step: 'delivered', photo_id }))).toBe(
        '422 proof_required',
      );
    }
    expect((await client.get(path)).status).toBe('in_transit');
  });

  test('a delivered order completes by itself after 48 h, and can be reviewed later, once', async () => {
    const { market, client, trucker, path } = await startAt('delivered');
    await market.advance(48 * HOUR);
    expect(await client.get(path)).toMatchObject({ status: 'completed', actions: ['review', 'report'] });

    expect(await refusal(client.send('POST', `${path}/review`, { stars: 6 }))).toBe('422 invalid_input');
    const replies = await Promise.all(
      [4, 4].map((stars) => client.send('POST', `${path}/review`, { stars, text: '🧱'.repeat(500) })),
    );
    expect(statusesOf(replies)).toEqual([201, 409]);
    expect(await client.get(`/truckers/${trucker.id}`)).toMatchObject({
      rating_avg: 4,
      rating_count: 1,
      completed_jobs: 1,
    });
    expect(await trucker.all(`/truckers/${trucker.id}/reviews`)).toMatchObject([
      { stars: 4, client_name: 'Sample Client' },
    ]);
  });
});

describe('photos', () => {
  test('a sideways JPEG with GPS tags is stored upright with none, for the parties and operators only', async () => {
    const { market, client, trucker, order } = await startAt('in_transit');
    const sideways = await sharp({ create: { width: 60, height: 20, channels: 3, background: 'red' } })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    const proof = (await market.deliver(trucker, order, sideways)).proof_photo_url.replace('/api/v1', '');

    for (const reader of [client, trucker, market.operator]) {
      const { width, height, exif } = await sharp(await reader.get(proof)).metadata();
      expect({ width, height, exif }).toEqual({ width: 20, height: 60, exif: undefined });
    }
    expect(await refusal(market.anyone.send('GET', proof))).toBe('401 not_signed_in');
    expect(await refusal((await market.client()).send('GET', proof))).toBe('404 not_found');
    await expect(market.product({ image_urls: [`/api/v1${proof}`] })).rejects.toThrow('unknown_photo');
  });

  test('a product picture is public, and served at the width shown', async () => {
    const market = await startMarket();
    const large = await sharp({ create: { width: 3000, height: 1500, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const { body: photo } = await market.operator.upload(large);
    await market.product({ image_urls: [photo.url] });
    const widthAt = async (query: string) =>
      (await sharp(await market.anyone.get(`/photos/${photo.id}${query}`)).metadata()).width;
    expect(await Promise.all(['?w=120', '?w=130', '?w=130', ''].map(widthAt))).toEqual([120, 240, 240, 2000]);
  });

  test("what isn't a photo is refused, and one that is never used is removed", async () => {
    const market = await startMarket();
    const { operator } = market;
    const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of ['', 'not a picture', drawing]) {
      expect(await refusal(operator.upload(Buffer.from(bytes)))).toBe('422 unreadable_photo');
    }
    expect(await refusal(operator.send('POST', '/photos', {}))).toBe('422 no_file');

    const { body: unused } = await operator.upload(TINY_PHOTO);
    await market.advance(8 * DAY);
    expect(existsSync(market.server.platform.photoFiles.path(unused.id))).toBe(false);
  });
});

describe('pings', () => {
  const ping = (time: string, lat: number) => ({ lat, lng: 0, at: at(time) });

  test('are shown in time order, once each, and go when the truck has delivered', async () => {
    const { market, client, trucker, order, path } = await startAt('in_transit');
    expect(await client.get(`${path}/tracking`)).toEqual({ latest: null, path: [], eta: null });
    const batch = {
      pings: [ping('10:01:00', 51.3), ping('10:00:00', 51.1), ping('10:00:30', 51.2), ping('06:00:00', 50)],
    };
    await trucker.post(`${path}/pings`, batch);
    await trucker.post(`${path}/pings`, batch);

    const tracking = await client.get(`${path}/tracking`);
    expect(tracking.path.map((each: any) => each.lat)).toEqual([51.1, 51.2, 51.3]);
    expect(tracking).toMatchObject({ latest: { at: at('10:01:00') }, eta: at('10:44:10') });

    await market.deliver(trucker, order);
    expect(await refusal(trucker.send('POST', `${path}/pings`, batch))).toBe('409 wrong_status');
    expect((await client.get(`${path}/tracking`)).path).toEqual([]);
  });

  test("from a phone 3 minutes fast are corrected, and one from next year doesn't freeze the marker", async () => {
    const { market, client, trucker, path } = await startAt('in_transit');
    const send = (pings: object[], sentAt: string) =>
      trucker.post(`${path}/pings`, { pings, sent_at: at(sentAt) });
    await send([ping('10:04:10', 51.1), { lat: 0, lng: 0, at: '2028-03-01T10:00:00Z' }], '10:04:10');
    expect((await client.get(`${path}/tracking`)).path).toMatchObject([{ lat: 51.1, at: at('10:01:10') }]);

    await market.setClock(at('10:01:42'));
    await send([ping('10:04:10', 51.1), ping('10:04:40', 51.2)], '10:04:40');
    expect((await client.get(`${path}/tracking`)).path).toMatchObject([{ lat: 51.1 }, { lat: 51.2 }]);
  });
});

describe('problems', () => {
  test('are reported on a paid order, seen by their reporter, and closed once with a refund', async () => {
    const { market, client, trucker, path } = await startAt('delivered');
    const report = await client.post(`${path}/disputes`, { text: '40 were broken' });
    expect(await refusal(client.send('POST', `${path}/disputes`, { text: 'Again' }))).toBe(
      '409 already_reported',
    );
    expect((await client.get(path)).actions).not.toContain('report');
    expect((await trucker.get(path)).disputes).toEqual([]);
    expect(await market.operator.all('/operator/disputes')).toMatchObject([
      { id: report.id, reported_by: 'client' },
    ]);

    const closing = { note: 'Refunded 40 bricks', refund_minor: 3400 };
    const replies = await Promise.all(
      [1, 2].map(() => market.operator.send('POST', `/operator/disputes/${report.id}/close`, closing)),
    );
    expect(statusesOf(replies)).toEqual([200, 409]);
    expect(await client.get(path)).toMatchObject({
      status: 'delivered',
      refunded_minor: 3400,
      disputes: [closing],
    });

    await market.advance(7 * DAY);
    expect(await refusal(trucker.send('POST', `${path}/disputes`, { text: 'Late' }))).toBe(
      '409 cannot_report',
    );
  });

  test("can't be reported before payment", async () => {
    const { client, path } = await startAt('bid_accepted');
    expect(await refusal(client.send('POST', `${path}/disputes`, { text: 'Hm' }))).toBe('409 cannot_report');
  });
});
