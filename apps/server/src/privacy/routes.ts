import { Readable } from 'node:stream';
import {
  Deletion,
  DeletionPreview,
  DeletionQuery,
  DeletionRequest,
  DeletionStatus,
  ExportQuery,
  pageOf,
  UserParams,
} from '@brickbid/domain/contract';
import { passwordCheck } from '../accounts/passwords';
import { forRoles, forSignedIn, type Routes } from '../platform/http/api';
import { completeDeletion } from './erasure';
import { asJson } from './export/json';
import { asPage } from './export/page';
import { readSections } from './export/sections';
import { listDeletions, previewDeletion, readDeletion } from './queue';
import { describeOwnDeletion, requestDeletion, takeRequestBack } from './requests';

const FORMATS = {
  json: { type: 'application/json', write: asJson },
  html: { type: 'text/html', write: asPage },
};

const ownRoutes: Routes = (api, platform) => {
  const config = forSignedIn;
  const response = { 200: DeletionStatus };
  const checkPassword = passwordCheck(platform);

  api.get(
    '/me/export',
    {
      config,
      schema: {
        summary: 'All that is held about the caller, photos included, as JSON or as one page',
        querystring: ExportQuery,
      },
    },
    async ({ caller, query }, reply) => {
      const { type, write } = FORMATS[query.format];
      const scope = await platform.scope();
      const sections = await readSections(platform, scope, caller);
      return reply
        .type(`${type}; charset=utf-8`)
        .header('content-disposition', `attachment; filename="brickbid-data.${query.format}"`)
        .send(Readable.from(write(scope, sections), { objectMode: false }));
    },
  );

  api.get(
    '/me/deletion',
    { config, schema: { summary: 'What deletion would erase and keep, and what blocks it', response } },
    ({ caller }) => describeOwnDeletion(platform.db, caller.id),
  );

  api.post(
    '/me/deletion',
    { config, schema: { summary: 'Ask for deletion', body: DeletionRequest, response } },
    async ({ caller, body }) => {
      await checkPassword(caller.id, 'password', body.password);
      await requestDeletion(platform, caller.id);
      return describeOwnDeletion(platform.db, caller.id);
    },
  );

  api.delete(
    '/me/deletion',
    { config, schema: { summary: 'Take a deletion request back', response } },
    async ({ caller }) => {
      await platform.transact((tx) => takeRequestBack(tx, caller.id));
      return describeOwnDeletion(platform.db, caller.id);
    },
  );
};

const operatorRoutes: Routes = (api, platform) => {
  const config = forRoles('operator');

  api.get(
    '/operator/deletions',
    {
      config,
      schema: {
        summary: 'Open requests by due date, or completed ones latest first',
        querystring: DeletionQuery,
        response: { 200: pageOf(Deletion) },
      },
    },
    async ({ query }) => listDeletions(await platform.scope(), query),
  );

  api.get(
    '/operator/deletions/:user_id',
    {
      config,
      schema: {
        summary: 'What completing a request would erase and keep',
        params: UserParams,
        response: { 200: DeletionPreview },
      },
    },
    async ({ params }) => previewDeletion(await platform.scope(), params.user_id),
  );

  api.post(
    '/operator/deletions/:user_id/complete',
    {
      config,
      schema: {
        summary: 'Erase a person who asked for it. A repeat gets the same record',
        params: UserParams,
        response: { 200: Deletion },
      },
    },
    async ({ caller, params }) => {
      await completeDeletion(platform, params.user_id, caller.id);
      return readDeletion(await platform.scope(), params.user_id);
    },
  );
};

export const privacyRoutes: Routes = (api, platform) => {
  ownRoutes(api, platform);
  operatorRoutes(api, platform);
};
