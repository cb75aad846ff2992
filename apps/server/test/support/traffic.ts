import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '@brickbid/domain/time';
import fc from 'fast-check';
import { ApiClient, type Person, type Reply } from './api';
import { TINY_PHOTO, type Market } from './market';

/** Seeded throws of a die with any number of sides. */
export function dice(seed: number) {
  const throws = fc.sample(fc.nat(1e9), { seed, numRuns: 10_000, unbiased: true });
  let at = 0;
  return (sides: number) => throws[at++ % throws.length] % sides;
}

type Caller = Pick<Person, 'token' | 'refreshToken'>;

/** People who order, pay, cancel and delete on whichever server is up, and note all that is acknowledged. */
export class Traffic {
  /** The servers that are up. */
  urls: string[] = [];
  aheadMs = 0;
  winding = false;
  replies = 0;
  cutOff = 0;
  readonly faults: string[] = [];
  readonly acknowledged = {
    orders: [] as string[],
    bids: [] as string[],
    /** Each is an order's id and a status that it reached. */
    moves: [] as string[],
    payments: [] as { id: string; status: string }[],
    proofs: [] as string[],
    erasures: [] as string[],
  };

  constructor(
    readonly market: Market,
    readonly product: any,
  ) {}

  /** Like the app, it repeats a request that got no answer, and renews a token that has expired. */
  async #answer(who: Caller | undefined, request: (client: ApiClient) => Promise<Reply>): Promise<Reply> {
    for (;;) {
      const url = this.urls[this.replies % this.urls.length];
      const reply =
        url && (await request(new ApiClient(url, who?.token)).catch(() => void (this.cutOff += 1)));
      if (!reply) {
        await sleep(10);
        continue;
      }
      this.replies += 1;
      if (reply.status >= 500) this.faults.push(`${reply.status} ${reply.body.reason}`);
      if (reply.status !== 401 || !who) return reply;
      const renewal = await this.#post(undefined, '/auth/refresh', { refresh_token: who.refreshToken });
      if (renewal.status !== 200) throw new Error('An acknowledged sign-in was lost');
      who.token = renewal.body.access_token;
    }
  }

  #post(who: Caller | undefined, path: string, body?: unknown, method = 'POST') {
    const key = { 'idempotency-key': randomUUID() };
    return this.#answer(who, (client) => client.send(method, path, body, key));
  }

  async #move(who: Caller, orderId: string, path: string, body?: unknown) {
    const reply = await this.#post(who, `/orders/${orderId}/${path}`, body);
    if (reply.status === 200) this.acknowledged.moves.push(`${orderId} ${reply.body.status}`);
    return reply.status === 200;
  }

  async #pay(path: string, who: Caller, body: unknown) {
    const reply = await this.#post(who, path, body);
    if (reply.status === 201) this.acknowledged.payments.push(reply.body);
    return reply.body.status;
  }

  async #order(client: Caller, roll: (sides: number) => number) {
    const wanted_date = new Date(Date.now() + this.aheadMs + (10 + roll(70)) * DAY)
      .toISOString()
      .slice(0, 10);
    const request = await this.market.orderRequest(this.product, { wanted_date, quantity: 500 + roll(1000) });
    const { status, body } = await this.#post(client, '/orders', request);
    if (status !== 201) throw new Error(`An order was refused: ${body.reason}`);
    this.acknowledged.orders.push(body.id);
    return body;
  }

  /** One order. Some are left at each stage, for the timers to find. */
  async #trade(client: Caller, trucker: Caller, roll: (sides: number) => number) {
    const order = await this.#order(client, roll);
    const offer = { fee_minor: 1001 + roll(9000), ...this.market.slot(order, roll(22)) };
    const bid = await this.#post(trucker, `/orders/${order.id}/bid`, offer, 'PUT');
    if (bid.status !== 200) return;
    this.acknowledged.bids.push(bid.body.id);
    if (roll(10) === 0) return;
    await this.#move(client, order.id, 'accept', this.market.acceptance(bid.body));
    if (roll(10) === 0) return;

    const method = ['test_decline', this.winding ? 'test_decline' : 'test_slow'][roll(10)] ?? 'test_success';
    if ((await this.#pay(`/orders/${order.id}/payments`, client, { method })) !== 'success') return;
    const refund = { amount_minor: 1 + roll(500), reason: 'Chipped' };
    if (roll(4) === 0) await this.#pay(`/operator/orders/${order.id}/refunds`, this.market.operator, refund);
    if (roll(2) === 0) await this.#move(trucker, order.id, 'steps', { step: 'loaded' });
    if (roll(2) === 0) return this.#move(roll(3) ? client : trucker, order.id, 'cancel');

    for (const step of ['loaded', 'depart']) await this.#move(trucker, order.id, 'steps', { step });
    const photo_id = (await this.#answer(trucker, (api) => api.upload(TINY_PHOTO))).body.id;
    if (await this.#move(trucker, order.id, 'steps', { step: 'delivered', photo_id }))
      this.acknowledged.proofs.push(photo_id);
  }

  /** Someone who signs up, orders, thinks better of it and is erased. */
  async #comeAndGo(roll: (sides: number) => number) {
    const account = { email: `${randomUUID()}@example.com`, password: 'sample password' };
    await this.#post(undefined, '/auth/sign-up', account);
    const { body: tokens } = await this.#post(undefined, '/auth/sign-in', account);
    const client = { token: tokens.access_token, refreshToken: tokens.refresh_token };
    await this.#post(client, '/me/profile', { role: 'client', name: 'Leaver', phone: '+44 7700 900333' });
    const order = await this.#order(client, roll);
    await this.#move(client, order.id, 'cancel');
    await this.#post(client, '/me/deletion', { password: account.password });
    const { status, body } = await this.#post(
      this.market.operator,
      `/operator/deletions/${order.client_id}/complete`,
    );
    if (status !== 200) throw new Error(`An erasure was refused: ${body.reason}`);
    this.acknowledged.erasures.push(order.client_id);
  }

  /** Runs until `winding` is set and the order in hand is done. */
  async run(client: Caller, trucker: Caller, seed: number): Promise<void> {
    const roll = dice(seed);
    for (let round = seed; !this.winding; round += 1) {
      await (round % 6 === 0 ? this.#comeAndGo(roll) : this.#trade(client, trucker, roll));
    }
  }
}
