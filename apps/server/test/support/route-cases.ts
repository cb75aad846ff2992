import { randomUUID } from 'node:crypto';
import { askForDeletion, say } from './privacy';
import type { TestMarket } from './server';

export type Who = 'newcomer' | 'client' | 'trucker' | 'operator';

export interface RouteCase {
  /** Who gets past the role check. */
  who: 'anyone' | Who[];
  /** Those among them whose answer depends on the record being theirs. */
  own?: Who[];
  /** Values for the path's parameters, in order. */
  ids?: string[];
  query?: Record<string, unknown>;
  body?: any;
}

/** A market with something of every kind, and for each route who may call it and a sound request. */
export async function routeCases(market: TestMarket) {
  const { client, trucker, product, bid, order } = await market.orderAt('in_transit');
  const given = { client, trucker, product };
  const delivered = (await market.orderAt('delivered', given)).order;
  const accepted = (await market.orderAt('bid_accepted', given)).order;
  const open = await market.orderAt('awaiting_bids', given);
  const dispute = await client.post(`/orders/${order.id}/disputes`, { text: 'Late' });
  await say(client, order, trucker, 'Hello');
  const [leaver, applicant] = [await market.client(), await market.trucker({ approval: 'pending' })];
  await askForDeletion(leaver);
  const people = { newcomer: await market.newcomer(), client, trucker, operator: market.operator };

  const anyone = { who: 'anyone' } as const;
  const roles = (...who: Who[]) => ({ who });
  const [clients, truckers, operators] = [roles('client'), roles('trucker'), roles('operator')];
  const parties = roles('client', 'trucker');
  const anyRole = roles('client', 'trucker', 'operator');
  const signedIn = roles('newcomer', ...anyRole.who);
  const owning = ({ who }: { who: Who[] }, ...ids: string[]) => ({
    who,
    own: who.filter((each) => each !== 'operator'),
    ids,
  });
  const account = { email: 'new@example.com', password: 'sample password' };
  const thread = owning(parties, order.id, trucker.id);
  const { id: _id, stock, ...productFields } = product;

  // prettier-ignore
  const cases: Record<string, RouteCase> = {
    'GET /openapi.json': anyone,
    'GET /health': anyone,
    'GET /market': anyone,
    'GET /socket': anyone,
    'POST /auth/sign-up': { ...anyone, body: account },
    'POST /auth/sign-in': { ...anyone, body: account },
    'POST /auth/refresh': { ...anyone, body: { refresh_token: client.refreshToken } },
    'POST /auth/sign-out': { ...anyone, body: { refresh_token: 'spent' } },
    'POST /auth/first-operator': { ...anyone, body: { ...account, code: 'WRONG' } },
    'POST /auth/reset-password': { ...anyone, body: { ...account, code: 'WRONG' } },
    'GET /photos/:id': { ...anyone, own: parties.who, ids: [delivered.proof_photo_url.split('/').at(-1)] },
    'POST /photos': anyRole,
    'GET /places': { ...signedIn, query: { q: 'Leeds' } },
    'GET /places/within': { ...signedIn, query: { south: 51, west: -1, north: 52, east: 1 } },
    'GET /notifications': signedIn,
    'GET /notifications/unread': signedIn,
    'POST /notifications/read': { ...signedIn, body: {} },
    'GET /me': signedIn,
    'PATCH /me': { ...signedIn, body: { company: 'Sample Ltd' } },
    'POST /me/profile': { ...signedIn, body: { role: 'trucker', name: 'Sam', phone: '+44 7700 900123' } },
    'POST /me/password': { ...signedIn, body: { current_password: 'wrong', password: 'another password' } },
    'POST /me/devices': { ...signedIn, body: { token: 'device', platform: 'ios' } },
    'GET /me/export': signedIn,
    'GET /me/deletion': signedIn,
    'POST /me/deletion': { ...signedIn, body: { password: 'wrong' } },
    'DELETE /me/deletion': signedIn,
    'GET /me/sites': clients,
    'GET /me/bids': truckers,
    'GET /catalogue': anyRole,
    'GET /products': anyRole,
    'GET /products/:id': { ...anyRole, ids: [product.id] },
    'GET /truckers/:id': { ...anyRole, own: ['trucker'], ids: [trucker.id] },
    'GET /truckers/:id/reviews': { ...anyRole, own: ['trucker'], ids: [trucker.id] },
    'POST /quotes': { ...roles('client', 'operator'), body: { product_id: product.id, quantity: 600 } },
    'POST /orders': { ...clients, body: await market.orderRequest(product) },
    'GET /orders': parties,
    'GET /orders/:id': owning(anyRole, order.id),
    'GET /jobs': truckers,
    'GET /jobs/:id': owning(truckers, order.id),
    'GET /orders/:id/bids': owning(roles('client', 'operator'), order.id),
    'PUT /orders/:id/bid': { ...truckers, ids: [open.order.id], body: { fee_minor: 35_000, ...market.slot(order, 20) } },
    'DELETE /orders/:id/bid': owning(truckers, open.order.id),
    'POST /orders/:id/accept': { ...owning(clients, open.order.id), body: market.acceptance(open.bid) },
    'POST /orders/:id/payments': { ...owning(clients, accepted.id), body: { method: 'test_decline' } },
    'POST /orders/:id/pings': { ...owning(truckers, order.id), body: { pings: [{ lat: 51.5, lng: 0, at: await market.now() }] } },
    'GET /orders/:id/tracking': owning(parties, order.id),
    'POST /orders/:id/steps': { ...owning(parties, order.id), body: { step: 'arrived' } },
    'POST /orders/:id/cancel': { ...owning(parties, order.id), body: {} },
    'POST /orders/:id/review': { ...owning(clients, delivered.id), body: { stars: 4 } },
    'POST /orders/:id/disputes': { ...owning(parties, delivered.id), body: { text: 'Chipped' } },
    'GET /orders/:id/threads': owning(parties, order.id),
    'GET /orders/:id/threads/:trucker_id/messages': thread,
    'POST /orders/:id/threads/:trucker_id/messages': { ...thread, body: { id: randomUUID(), body: 'Hello' } },
    'POST /orders/:id/threads/:trucker_id/read': thread,
    'GET /operator/market/options': operators,
    'PATCH /operator/market': { ...operators, body: { locale: 'en-GB' } },
    'GET /operator/products': operators,
    'POST /operator/products': { ...operators, body: { ...productFields, stock } },
    'PATCH /operator/products/:id': { ...operators, ids: [(await market.product()).id], body: productFields },
    'POST /operator/products/:id/stock': { ...operators, ids: [product.id], body: { delta: 5 } },
    'GET /operator/truckers': operators,
    'POST /operator/truckers/:user_id/approval': { ...operators, ids: [applicant.id], body: { approval: 'approved' } },
    'POST /operator/password-resets': { ...operators, body: { email: client.email } },
    'GET /operator/orders': operators,
    'POST /operator/orders/:id/refunds': { ...operators, ids: [order.id], body: { amount_minor: 1, reason: 'Chipped' } },
    'POST /operator/orders/:id/cancel': { ...operators, ids: [accepted.id], body: { reason: 'No stock' } },
    'GET /operator/disputes': operators,
    'POST /operator/disputes/:id/close': { ...operators, ids: [dispute.id], body: { note: 'Settled' } },
    'GET /operator/deletions': operators,
    'GET /operator/deletions/:user_id': { ...operators, ids: [leaver.id] },
    'POST /operator/deletions/:user_id/complete': { ...operators, ids: [leaver.id] },
  };
  const realIds = [bid, open.bid, product, ...Object.values(people)].map(({ id }) => id as string);
  return {
    people,
    cases,
    realIds: [...new Set([...realIds, ...Object.values(cases).flatMap(({ ids }) => ids ?? [])])],
  };
}

/** The method and path of a request to a route. */
export function addressOf(route: string, { ids = [], query = {} }: Pick<RouteCase, 'ids' | 'query'>) {
  const [method, pattern] = route.split(' ');
  const left = [...ids];
  const path = pattern.replace(/:\w+/g, () => left.shift()!);
  return [method, `${path}?${new URLSearchParams(query as Record<string, string>)}`] as const;
}
