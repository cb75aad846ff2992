import {
  Dispute,
  DisputeClosing,
  DisputeQuery,
  IdParams,
  NewDispute,
  pageOf,
} from '@brickbid/domain/contract';
import { pageById } from '../../platform/database/paging';
import { forRoles, type Routes } from '../../platform/http/api';
import { changeOwnOrder } from '../act';
import { changeOrder } from '../lifecycle/change-order';
import { closeDispute, openDispute, readDispute, selectDisputes } from './disputes';

export const disputeRoutes: Routes = (api, platform) => {
  api.post(
    '/orders/:id/disputes',
    {
      config: forRoles('client', 'trucker'),
      schema: {
        summary: 'Report a problem on a paid order',
        params: IdParams,
        body: NewDispute,
        response: { 201: Dispute },
      },
    },
    async ({ caller, params, body }, reply) => {
      const dispute = await changeOwnOrder(platform, caller, params.id, (change, party) =>
        openDispute(change, party, caller.id, body.text),
      );
      return reply.code(201).send(dispute);
    },
  );

  api.get(
    '/operator/disputes',
    {
      config: forRoles('operator'),
      schema: {
        summary: 'Reported problems: open ones oldest first, closed ones newest first',
        querystring: DisputeQuery,
        response: { 200: pageOf(Dispute) },
      },
    },
    ({ query }) => {
      const matching = selectDisputes(platform.db).where('disputes.status', '=', query.status);
      return pageById(matching, 'disputes.id', query, query.status === 'open' ? 'asc' : 'desc');
    },
  );

  api.post(
    '/operator/disputes/:id/close',
    {
      config: forRoles('operator'),
      schema: {
        summary: 'Close a report with a note and, if due, a refund',
        params: IdParams,
        body: DisputeClosing,
        response: { 200: Dispute },
      },
    },
    async ({ caller, params, body }) => {
      const { order_id } = await readDispute(platform.db, params.id);
      return changeOrder(platform, order_id, (change) => closeDispute(change, params.id, caller.id, body));
    },
  );
};
