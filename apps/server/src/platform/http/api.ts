import type { Role } from '@brickbid/domain/vocabulary';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Platform } from '../platform';

export const API_PREFIX = '/api/v1';

/** Who may call a route. `signed_in` includes someone who hasn't chosen a role yet. */
export type Access = 'public' | 'signed_in' | readonly Role[];

export interface Caller {
  id: string;
  role: Role | null;
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that isn't public. */
    caller: Caller;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, platform: Platform) => void;

/** A route's `config`. The server doesn't start with a route that has none of these. */
export const forAnyone = { access: 'public' } as const;
export const forSignedIn = { access: 'signed_in' } as const;
export const forRoles = (...roles: Role[]) => ({ access: roles });
