import type { Tokens } from '@brickbid/domain/contract';
import { DAY, HOUR, instantAt, MINUTE, SECOND } from '@brickbid/domain/time';
import type { Role } from '@brickbid/domain/vocabulary';
import type { Db } from '../platform/database/engine';
import type { Caller } from '../platform/http/api';
import { newId } from '../platform/ids';
import type { Platform, Tx } from '../platform/platform';
import { notSignedIn } from '../platform/refusal';
import type { Sweep } from '../platform/sweeps';

const ACCESS_LIFE = 15 * MINUTE;
/** Counted from the last refresh. */
export const SESSION_LIFE = 90 * DAY;

// Sign-ins follow real time, wherever the market's clock is held.
export const realTime = (aheadMs = 0) => instantAt(Date.now() + aheadMs);

/** A session's refresh token never changes, so a reply that is lost on the way signs nobody out. */
export function tokensFor({ tokens }: Platform, { id, role, sessionId: sid }: Caller): Required<Tokens> {
  const exp = Math.floor((Date.now() + ACCESS_LIFE) / SECOND);
  return {
    access_token: tokens.access.sign({ sub: id, sid, role, exp }),
    refresh_token: tokens.refresh.sign({ sid }),
  };
}

export async function startSession(
  db: Db,
  user: { id: string; role: Role | null },
  sessionId = newId(),
): Promise<Caller> {
  await db
    .insertInto('sessions')
    .values({ id: sessionId, user_id: user.id, created_at: realTime(), expires_at: realTime(SESSION_LIFE) })
    .execute();
  return { id: user.id, role: user.role, sessionId };
}

export async function renewSession({ db, tokens }: Platform, refreshToken: string): Promise<Caller> {
  const claims = tokens.refresh.read(refreshToken);
  if (!claims) throw notSignedIn();
  const session = await db
    .updateTable('sessions')
    .set({ expires_at: realTime(SESSION_LIFE) })
    .where('id', '=', claims.sid)
    .where('expires_at', '>', realTime())
    .returning('user_id')
    .executeTakeFirst();
  if (!session) throw notSignedIn();
  const user = await db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('id', '=', session.user_id)
    .executeTakeFirstOrThrow();
  return { ...user, sessionId: claims.sid };
}

/** Revokes the tokens, closes the sockets and forgets the devices of one session, or of all a user's others. */
export async function endSessions(
  tx: Tx,
  which: { id: string } | { userId: string; except?: string },
): Promise<void> {
  let query = tx.db.deleteFrom('sessions').returning(['id', 'user_id']);
  query = 'id' in which ? query.where('id', '=', which.id) : query.where('user_id', '=', which.userId);
  if ('except' in which && which.except) query = query.where('id', '!=', which.except);
  for (const { id, user_id } of await query.execute())
    tx.signal({ type: 'signed_out', to: user_id, session_id: id });
}

export const sessionSweep: Sweep = {
  name: 'sessions',
  everyMs: HOUR,
  async run({ db }) {
    await db.deleteFrom('sessions').where('expires_at', '<', realTime()).execute();
    await db.deleteFrom('access_codes').where('expires_at', '<', realTime()).execute();
  },
};
