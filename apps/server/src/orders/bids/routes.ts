import {
  Acceptance,
  ActionableOrder,
  Bid,
  BidOffer,
  IdParams,
  Job,
  JobDetail,
  ListedBid,
  OwnBid,
  pageOf,
  PageQuery,
} from '@brickbid/domain/contract';
import { forRoles, type Routes } from '../../platform/http/api';
import { actOnOrder } from '../act';
import { changeOrder } from '../lifecycle/change-order';
import { readOwnOrder } from '../parties';
import { acceptBid } from './accept';
import { describeJob, listJobs } from './jobs';
import { listBids, listOwnBids } from './lists';
import { putBid, withdrawBid } from './offers';

export const bidRoutes: Routes = (api, platform) => {
  const forTruckers = forRoles('trucker');

  api.get(
    '/jobs',
    {
      config: forTruckers,
      schema: {
        summary: 'The jobs that the caller can bid on',
        querystring: PageQuery,
        response: { 200: pageOf(Job) },
      },
    },
    async ({ caller, query }) => listJobs(await platform.scope(), caller.id, query),
  );

  api.get(
    '/jobs/:id',
    {
      config: forTruckers,
      schema: { summary: 'A job, as a bidder sees it', params: IdParams, response: { 200: JobDetail } },
    },
    async ({ caller, params }) => describeJob(await platform.scope(), caller.id, params.id),
  );

  api.put(
    '/orders/:id/bid',
    {
      config: forTruckers,
      schema: {
        summary: "Make or edit the caller's bid",
        params: IdParams,
        body: BidOffer,
        response: { 200: Bid },
      },
    },
    ({ caller, params, body }) =>
      changeOrder(platform, params.id, (change) => putBid(change, caller.id, body)),
  );

  api.delete(
    '/orders/:id/bid',
    {
      config: forTruckers,
      schema: { summary: "Withdraw the caller's bid", params: IdParams, response: { 200: Bid } },
    },
    ({ caller, params }) => changeOrder(platform, params.id, (change) => withdrawBid(change, caller.id)),
  );

  api.get(
    '/me/bids',
    {
      config: forTruckers,
      schema: {
        summary: "The caller's bids and how each ended",
        querystring: PageQuery,
        response: { 200: pageOf(OwnBid) },
      },
    },
    ({ caller, query }) => listOwnBids(platform.db, caller.id, query),
  );

  api.get(
    '/orders/:id/bids',
    {
      config: forRoles('client', 'operator'),
      schema: {
        summary: "An order's bids, lowest fee first",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(ListedBid) },
      },
    },
    async ({ caller, params, query }) =>
      listBids(await platform.scope(), await readOwnOrder(platform.db, caller, params.id), query),
  );

  api.post(
    '/orders/:id/accept',
    {
      config: forRoles('client'),
      schema: {
        summary: 'Accept a bid as it was seen',
        params: IdParams,
        body: Acceptance,
        response: { 200: ActionableOrder },
      },
    },
    ({ caller, params, body }) =>
      actOnOrder(platform, caller, params.id, (change) => acceptBid(change, body)),
  );
};
