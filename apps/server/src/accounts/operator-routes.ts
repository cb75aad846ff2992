import {
  ApprovalDecision,
  pageOf,
  ResetCode,
  ResetRequest,
  TruckerProfile,
  TruckerQuery,
  User,
  UserParams,
} from '@brickbid/domain/contract';
import { forRoles, type Routes } from '../platform/http/api';
import { decideApproval, listTruckers } from './approvals';
import { issueResetCode } from './codes';
import { readTrucker, toTruckerProfile } from './truckers';

export const accountOperatorRoutes: Routes = (api, platform) => {
  const config = forRoles('operator');

  api.get(
    '/operator/truckers',
    {
      config,
      schema: {
        summary: 'Truckers, by approval',
        querystring: TruckerQuery,
        response: { 200: pageOf(User) },
      },
    },
    ({ query }) => listTruckers(platform.db, query),
  );

  api.post(
    '/operator/truckers/:user_id/approval',
    {
      config,
      schema: {
        summary: 'Approve or reject a trucker',
        params: UserParams,
        body: ApprovalDecision,
        response: { 200: TruckerProfile },
      },
    },
    ({ caller, params, body }) =>
      platform.transact(async (tx) => {
        await decideApproval(tx, params.user_id, body, caller.id);
        return toTruckerProfile(await readTrucker(tx.db, params.user_id));
      }),
  );

  api.post(
    '/operator/password-resets',
    {
      config,
      schema: {
        summary: 'Issue a single-use password reset code',
        body: ResetRequest,
        response: { 201: ResetCode },
      },
    },
    async ({ body }, reply) =>
      reply.code(201).send(await platform.transact((tx) => issueResetCode(tx, body.email))),
  );
};
