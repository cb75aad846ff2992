import type { AccessClaims } from '@brickbid/domain/contract';
import type { FastifyRequest } from 'fastify';
import type { Platform } from '../platform';
import { forbidden, notSignedIn } from '../refusal';
import type { Api, Caller } from './api';

/** Catches up first, so that a sign-out, an erasure or a new role on any server counts at once. */
export async function callerWith(
  { db, engine, cache }: Platform,
  claims: AccessClaims,
): Promise<Caller | undefined> {
  await engine.catchUp();
  return cache.read(`sessions ${claims.sub}`, claims.sid, () =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .select(['users.id', 'users.role', 'sessions.id as sessionId'])
      .where('sessions.id', '=', claims.sid)
      .executeTakeFirst(),
  );
}

export async function authenticate(platform: Platform, request: FastifyRequest): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const claims = token === undefined ? undefined : platform.tokens.access.read(token);
  const caller = claims && (await callerWith(platform, claims));
  if (!caller) throw notSignedIn();
  return caller;
}

/** Holds every route to the rule in its `config`, before its body is read. */
export function enforceAccess(api: Api, platform: Platform): void {
  api.decorateRequest('caller');

  api.addHook('onRoute', ({ config, method, url }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} states no access rule`);
  });

  api.addHook('onRequest', async (request) => {
    const { access = [] } = request.routeOptions.config;
    if (access === 'public') return;
    const caller = await authenticate(platform, request);
    if (access !== 'signed_in' && !(caller.role && access.includes(caller.role))) {
      throw forbidden(`Only ${access.map((role) => `${role}s`).join(' and ')} can do this.`);
    }
    request.caller = caller;
  });
}
