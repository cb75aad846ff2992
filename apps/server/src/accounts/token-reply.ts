import type { Tokens } from '@brickbid/domain/contract';
import { SECOND } from '@brickbid/domain/time';
import type { FastifyReply } from 'fastify';
import { API_PREFIX, type Caller } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import { SESSION_LIFE, tokensFor } from './sessions';

export const REFRESH_COOKIE = 'brickbid_refresh';
export const COOKIE_SCOPE = {
  path: `${API_PREFIX}/auth`,
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
} as const;

/** A browser asks for the refresh token as a cookie, which its scripts can't read. */
export function replyWithTokens(platform: Platform, reply: FastifyReply, caller: Caller): Tokens {
  const tokens = tokensFor(platform, caller);
  if (!reply.request.headers['x-refresh-cookie']) return tokens;
  reply.setCookie(REFRESH_COOKIE, tokens.refresh_token, { ...COOKIE_SCOPE, maxAge: SESSION_LIFE / SECOND });
  return { access_token: tokens.access_token };
}
