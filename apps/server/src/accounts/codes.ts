import type { ResetCode } from '@brickbid/domain/contract';
import { DAY } from '@brickbid/domain/time';
import { selectOperators } from '../notifications/notify';
import type { Db } from '../platform/database/engine';
import type { UserRow } from '../platform/database/tables';
import { digest, readableCode, tidyCode } from '../platform/ids';
import type { Scope, Tx } from '../platform/platform';
import { badField } from '../platform/refusal';
import { endSessions, realTime } from './sessions';
import { createUser, lockUser, userWithEmail } from './users';

const CODE_LIFE = DAY;

async function issueCode(db: Db, userId: string | null, groups: number): Promise<ResetCode> {
  const code = readableCode(groups);
  const row = { code_hash: digest(code), user_id: userId, expires_at: realTime(CODE_LIFE) };
  await db
    .insertInto('access_codes')
    .values(row)
    .onConflict((clash) => clash.column('user_id').doUpdateSet(row))
    .execute();
  return { code, expires_at: row.expires_at };
}

/** Uses a code up. If the transaction is then refused, the code is good again. */
async function spendCode(tx: Tx, code: string, userId: string | null): Promise<boolean> {
  const spent = await tx.db
    .deleteFrom('access_codes')
    .where('code_hash', '=', digest(tidyCode(code)))
    .where('expires_at', '>', realTime())
    .returning('user_id')
    .executeTakeFirst();
  return spent?.user_id === userId;
}

/** The code for the first operator's link; undefined once there is an operator. */
export async function issueSetupCode(db: Db): Promise<string | undefined> {
  const operator = await selectOperators(db).executeTakeFirst();
  return operator ? undefined : (await issueCode(db, null, 6)).code;
}

export async function createOperator(scope: Scope, email: string, passwordHash: string): Promise<UserRow> {
  const operator = await createUser(scope, {
    email,
    password_hash: passwordHash,
    role: 'operator',
    name: 'Operator',
  });
  await scope.db.deleteFrom('access_codes').where('user_id', 'is', null).execute();
  return operator;
}

export async function createFirstOperator(
  tx: Tx,
  code: string,
  email: string,
  passwordHash: string,
): Promise<UserRow> {
  if (!(await spendCode(tx, code, null))) {
    throw badField('code', {
      reason: 'bad_code',
      message: 'This link has been used or has expired. Sign in, or restart the server for a new link.',
    });
  }
  return createOperator(tx, email, passwordHash);
}

export async function issueResetCode(tx: Tx, email: string): Promise<ResetCode> {
  const user = await userWithEmail(tx.db, email);
  if (!user) throw badField('email', { reason: 'unknown_email', message: 'No account has this email.' });
  await lockUser(tx, user.id);
  return issueCode(tx.db, user.id, 3);
}

/** Sets a password and signs out every session but `keptSession`. */
export async function setPassword(
  tx: Tx,
  userId: string,
  passwordHash: string,
  keptSession?: string,
): Promise<void> {
  await lockUser(tx, userId);
  await tx.db.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', userId).execute();
  await tx.db.deleteFrom('access_codes').where('user_id', '=', userId).execute();
  await endSessions(tx, { userId, except: keptSession });
}

export async function resetPassword(
  tx: Tx,
  code: string,
  email: string,
  passwordHash: string,
): Promise<UserRow> {
  const user = await userWithEmail(tx.db, email);
  if (!user || !(await spendCode(tx, code, user.id))) {
    throw badField('code', {
      reason: 'bad_code',
      message:
        "This code is not for that email, or has been used or has expired. Ask the market's operator for a new one.",
    });
  }
  await setPassword(tx, user.id, passwordHash);
  return user;
}
