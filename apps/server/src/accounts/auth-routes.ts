import { CodeRedemption, Done, RefreshRequest, SignIn, SignUp, Tokens } from '@brickbid/domain/contract';
import type { FastifyRequest } from 'fastify';
import { forAnyone, type Routes } from '../platform/http/api';
import { Refusal } from '../platform/refusal';
import { createFirstOperator, resetPassword } from './codes';
import { guessGuard, hashPassword, passwordMatches } from './passwords';
import { endSessions, renewSession, startSession } from './sessions';
import { COOKIE_SCOPE, REFRESH_COOKIE, replyWithTokens } from './token-reply';
import { createUser, lockUser, userWithEmail } from './users';

const wrongCredentials = () =>
  new Refusal(401, { reason: 'wrong_credentials', message: 'The email or the password is wrong.' });

const refreshTokenOf = (request: FastifyRequest, body: { refresh_token?: string } | null | undefined) =>
  body?.refresh_token ?? request.cookies[REFRESH_COOKIE] ?? '';

export const authRoutes: Routes = (api, platform) => {
  const guarded = guessGuard(platform);

  api.post(
    '/auth/sign-up',
    { config: forAnyone, schema: { summary: 'Create an account', body: SignUp, response: { 201: Tokens } } },
    async ({ body }, reply) => {
      const password_hash = await hashPassword(body.password);
      const caller = await platform.transact(async (tx) =>
        startSession(tx.db, await createUser(tx, { email: body.email, password_hash })),
      );
      return reply.code(201).send(replyWithTokens(platform, reply, caller));
    },
  );

  api.post(
    '/auth/sign-in',
    { config: forAnyone, schema: { summary: 'Sign in', body: SignIn, response: { 200: Tokens } } },
    ({ body, ip }, reply) =>
      guarded(`sign-in ${ip} ${body.email}`, async () => {
        const user = await userWithEmail(platform.db, body.email);
        if (!user || !(await passwordMatches(user.password_hash, body.password))) throw wrongCredentials();
        const caller = await platform.transact(async (tx) => {
          // The password may have changed while it was being checked.
          if ((await lockUser(tx, user.id)).password_hash !== user.password_hash) throw wrongCredentials();
          return startSession(tx.db, user);
        });
        return replyWithTokens(platform, reply, caller);
      }),
  );

  api.post(
    '/auth/refresh',
    {
      config: forAnyone,
      schema: { summary: 'Get a new access token', body: RefreshRequest, response: { 200: Tokens } },
    },
    async (request, reply) => {
      // A token that came as a cookie goes back as one, whatever the script asked for.
      if (!request.body?.refresh_token) request.headers['x-refresh-cookie'] = '1';
      return replyWithTokens(
        platform,
        reply,
        await renewSession(platform, refreshTokenOf(request, request.body)),
      );
    },
  );

  api.post(
    '/auth/sign-out',
    {
      config: forAnyone,
      schema: { summary: 'End a session', body: RefreshRequest, response: { 200: Done } },
    },
    async (request, reply) => {
      const claims = platform.tokens.refresh.read(refreshTokenOf(request, request.body));
      if (claims) await platform.transact((tx) => endSessions(tx, { id: claims.sid }));
      return reply.clearCookie(REFRESH_COOKIE, COOKIE_SCOPE).send({ ok: true });
    },
  );

  const redemptions = [
    [
      '/auth/first-operator',
      'Create the first operator, with the code printed at start',
      createFirstOperator,
    ],
    ['/auth/reset-password', "Set a new password with an operator's code", resetPassword],
  ] as const;

  for (const [path, summary, redeem] of redemptions) {
    api.post(
      path,
      { config: forAnyone, schema: { summary, body: CodeRedemption, response: { 200: Tokens } } },
      ({ body, ip }, reply) =>
        guarded(`code ${ip} ${body.email}`, async () => {
          const passwordHash = await hashPassword(body.password);
          const caller = await platform.transact(async (tx) =>
            startSession(tx.db, await redeem(tx, body.code, body.email, passwordHash)),
          );
          return replyWithTokens(platform, reply, caller);
        }),
    );
  }
};
