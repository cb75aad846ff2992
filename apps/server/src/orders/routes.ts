import {
  ActionableOrder,
  Cancellation,
  IdempotencyHeaders,
  IdParams,
  NewOrder,
  Order,
  OrderDetail,
  OrderQuery,
  pageOf,
  Quote,
  QuoteRequest,
  Site,
} from '@brickbid/domain/contract';
import { ROLES } from '@brickbid/domain/vocabulary';
import { wholeList } from '../platform/database/paging';
import { forRoles, type Routes } from '../platform/http/api';
import { cachedReply } from '../platform/http/cached-reply';
import { markOf } from '../platform/idempotency';
import { actOnOrder } from './act';
import { cancelOrder } from './cancel';
import { describeOrder } from './detail';
import { listOwnOrders, recentSites } from './lists';
import { placeOrder } from './place-order';
import { quote } from './quotes';
import { toActionableOrder } from './views';

export const orderRoutes: Routes = (api, platform) => {
  api.post(
    '/quotes',
    {
      config: forRoles('client', 'operator'),
      schema: { summary: 'Price a quantity or a wall', body: QuoteRequest, response: { 200: Quote } },
    },
    async ({ body }) => quote(await platform.scope(), body),
  );

  api.post(
    '/orders',
    {
      config: forRoles('client'),
      schema: {
        summary: 'Place an order',
        headers: IdempotencyHeaders,
        body: NewOrder,
        response: { 201: ActionableOrder },
      },
    },
    async ({ caller, headers, body }, reply) => {
      const order = await placeOrder(platform, caller.id, body, markOf(headers, body));
      return reply.code(201).send(toActionableOrder(order, 'client', platform.clock.now()));
    },
  );

  api.get(
    '/orders',
    {
      config: forRoles('client', 'trucker'),
      schema: {
        summary: "The caller's orders, newest first",
        querystring: OrderQuery,
        response: { 200: pageOf(Order) },
      },
    },
    ({ caller, query }, reply) =>
      cachedReply(platform, reply, `orders ${caller.id}`, () => listOwnOrders(platform.db, caller, query)),
  );

  api.get(
    '/orders/:id',
    {
      config: forRoles(...ROLES),
      schema: { summary: 'An order in full', params: IdParams, response: { 200: OrderDetail } },
    },
    ({ caller, params }) => describeOrder(platform, caller, params.id),
  );

  api.post(
    '/orders/:id/cancel',
    {
      config: forRoles('client', 'trucker'),
      schema: {
        summary: 'Cancel an order, or as its trucker give the job up',
        params: IdParams,
        body: Cancellation,
        response: { 200: ActionableOrder },
      },
    },
    ({ caller, params, body }) =>
      actOnOrder(platform, caller, params.id, (change, party) =>
        cancelOrder(change, party, caller.id, body?.expected_refund_minor),
      ),
  );

  api.get(
    '/me/sites',
    {
      config: forRoles('client'),
      schema: { summary: 'The sites of recent orders', response: { 200: pageOf(Site) } },
    },
    async ({ caller }) => wholeList(await recentSites(platform.db, caller.id)),
  );
};
