import {
  ActionableOrder,
  ForcedCancellation,
  IdParams,
  OperatorOrderQuery,
  Order,
  pageOf,
} from '@brickbid/domain/contract';
import { isErased } from '@brickbid/domain/order-rules';
import { lockUser } from '../accounts/users';
import { forRoles, type Routes } from '../platform/http/api';
import { actOnOrder } from './act';
import { cancelOrder } from './cancel';
import { findOrders } from './lists';

export const orderOperatorRoutes: Routes = (api, platform) => {
  const config = forRoles('operator');

  api.get(
    '/operator/orders',
    {
      config,
      schema: {
        summary: 'Find orders, newest first',
        querystring: OperatorOrderQuery,
        response: { 200: pageOf(Order) },
      },
    },
    ({ query }) => findOrders(platform.db, query),
  );

  api.post(
    '/operator/orders/:id/cancel',
    {
      config,
      schema: {
        summary: 'Cancel an order and refund everything',
        params: IdParams,
        body: ForcedCancellation,
        response: { 200: ActionableOrder },
      },
    },
    ({ caller, params, body }) =>
      actOnOrder(platform, caller, params.id, async (change, party) => {
        await lockUser(change.tx, caller.id);
        await cancelOrder(change, party, caller.id, body.expected_refund_minor);
        if (!isErased(change.order)) change.order.cancel_reason = body.reason;
      }),
  );
};
