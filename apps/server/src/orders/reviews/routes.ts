import {
  IdParams,
  NewReview,
  pageOf,
  PageQuery,
  PublicReview,
  PublicTrucker,
  Review,
} from '@brickbid/domain/contract';
import { ROLES } from '@brickbid/domain/vocabulary';
import { readTrucker, toPublicTrucker, type Trucker } from '../../accounts/truckers';
import { isHidden } from '../../accounts/visibility';
import { wholeList } from '../../platform/database/paging';
import { forRoles, type Caller, type Routes } from '../../platform/http/api';
import { notFound } from '../../platform/refusal';
import { changeOwnOrder } from '../act';
import { listReviews, reviewOrder } from './reviews';

export const reviewRoutes: Routes = (api, platform) => {
  const config = forRoles(...ROLES);

  /** Truckers don't get to look their rivals up. */
  function visibleTrucker(caller: Caller, id: string): Promise<Trucker> {
    if (caller.role === 'trucker' && caller.id !== id) throw notFound('trucker');
    return readTrucker(platform.db, id);
  }

  api.post(
    '/orders/:id/review',
    {
      config: forRoles('client'),
      schema: {
        summary: "Rate an order's trucker",
        params: IdParams,
        body: NewReview,
        response: { 201: Review },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply
        .code(201)
        .send(await changeOwnOrder(platform, caller, params.id, (change) => reviewOrder(change, body))),
  );

  api.get(
    '/truckers/:id',
    {
      config,
      schema: { summary: "A trucker's reputation", params: IdParams, response: { 200: PublicTrucker } },
    },
    async ({ caller, params }) => toPublicTrucker(await visibleTrucker(caller, params.id)),
  );

  api.get(
    '/truckers/:id/reviews',
    {
      config,
      schema: {
        summary: "A trucker's reviews, newest first",
        params: IdParams,
        querystring: PageQuery,
        response: { 200: pageOf(PublicReview) },
      },
    },
    async ({ caller, params, query }) => {
      const trucker = await visibleTrucker(caller, params.id);
      return isHidden(trucker) && caller.id !== params.id
        ? wholeList([])
        : listReviews(platform.db, params.id, query);
    },
  );
};
