import type { User } from '@brickbid/domain/contract';
import type { Db } from '../platform/database/engine';
import { prepared, type Placeholders } from '../platform/database/prepared';
import { locked } from '../platform/database/queries';
import type { UserRow } from '../platform/database/tables';
import { newId } from '../platform/ids';
import type { Scope, Tx } from '../platform/platform';
import { conflict, found, notSignedIn, Refusal } from '../platform/refusal';
import { toTruckerProfile } from './truckers';

export async function createUser(
  { db, now }: Scope,
  details: Pick<UserRow, 'email' | 'password_hash'> & Partial<UserRow>,
): Promise<UserRow> {
  const user = await db
    .insertInto('users')
    .values({ id: newId(), muted_topics: [], created_at: now, ...details })
    .onConflict((clash) => clash.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) return user;
  const message = 'An account with this email already exists.';
  throw new Refusal(409, { reason: 'email_taken', message, fields: { email: message } });
}

export function userWithEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

const lockedUser = prepared((db, { id }: Placeholders<{ id: string }>) =>
  locked(db.selectFrom('users').selectAll().where('id', '=', id)),
);

/** Erasure takes the same lock, so nothing of a person's is written after it. */
export async function lockUser(tx: Tx, id: string): Promise<UserRow> {
  const user = await lockedUser(tx.db, { id }).executeTakeFirst();
  if (!user || user.deleted_at) throw notSignedIn();
  return user;
}

export const DELETION_PENDING = {
  reason: 'deletion_requested',
  message: 'You have asked for your data to be deleted. Take the request back to order or bid again.',
};

export function refuseIfLeaving(user: Pick<UserRow, 'deletion_requested_at'>): void {
  if (user.deletion_requested_at) throw conflict(DELETION_PENDING);
}

export async function describeUser(db: Db, id: string): Promise<User> {
  const user = found(
    await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst(),
    'account',
  );
  const trucker =
    user.role === 'trucker'
      ? await db.selectFrom('truckers').selectAll().where('user_id', '=', id).executeTakeFirst()
      : undefined;
  return toUser(user, trucker ? toTruckerProfile(trucker) : null);
}

export function toUser(user: UserRow, trucker: User['trucker']): User {
  const { id, email, role, name, phone, company, muted_topics, created_at, deletion_requested_at } = user;
  const contact = { email: email ?? '', name, phone, company };
  return { id, auth_subject: id, role, ...contact, muted_topics, created_at, deletion_requested_at, trucker };
}
