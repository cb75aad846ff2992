import type { NewProfile, ProfileChanges, TruckerDetails } from '@brickbid/domain/contract';
import { notifyOperators } from '../notifications/notify';
import type { Tx } from '../platform/platform';
import { badField, conflict } from '../platform/refusal';
import { lockTrucker, NEW_TRUCKER, type Trucker } from './truckers';
import { lockUser } from './users';

export async function createProfile(
  tx: Tx,
  userId: string,
  { trucker, ...details }: NewProfile,
): Promise<void> {
  const user = await lockUser(tx, userId);
  if (user.role) throw conflict({ reason: 'role_chosen', message: 'This account already has a role.' });
  await tx.db.updateTable('users').set(details).where('id', '=', userId).execute();
  tx.signal({ type: 'person_changed', user_id: userId });
  if (details.role !== 'trucker') return;

  if (!trucker) {
    throw badField('trucker', {
      reason: 'invalid_input',
      message: 'A trucker needs a vehicle and a service area.',
    });
  }
  await tx.db
    .insertInto('truckers')
    .values({ user_id: userId, ...trucker, ...NEW_TRUCKER })
    .execute();
  await notifyOperators(tx, { kind: 'trucker_applied' });
}

const VEHICLE_FIELDS = ['vehicle_type', 'capacity_bricks', 'plate'] as const;
const SHOWN_TO_OTHERS = ['name', 'phone', 'company', ...VEHICLE_FIELDS];

/** "ab12 cde" is the plate "AB12CDE", and no reason for a new approval. */
const essence = (value: string | number) => String(value).toLowerCase().replace(/[\s-]/g, '');

function needsApproval(trucker: Trucker, details: Partial<TruckerDetails>): boolean {
  if (trucker.approval === 'pending') return false;
  if (trucker.approval === 'rejected') return Object.keys(details).length > 0;
  return VEHICLE_FIELDS.some(
    (field) => essence(details[field] ?? trucker[field]) !== essence(trucker[field]),
  );
}

export async function changeProfile(tx: Tx, userId: string, changes: ProfileChanges): Promise<void> {
  const { trucker: truckerChanges = {}, ...userChanges } = changes;
  const { role } = await lockUser(tx, userId);
  if (Object.keys(userChanges).length > 0) {
    await tx.db.updateTable('users').set(userChanges).where('id', '=', userId).execute();
  }
  const fields = Object.keys({ ...userChanges, ...truckerChanges });
  if (fields.some((field) => SHOWN_TO_OTHERS.includes(field)))
    tx.signal({ type: 'person_changed', user_id: userId });
  if (Object.keys(truckerChanges).length === 0) return;

  if (role !== 'trucker') {
    throw badField('trucker', {
      reason: 'invalid_input',
      message: 'Only a trucker has a vehicle and a service area.',
    });
  }
  const { available, ...details } = truckerChanges;
  const reapplies = needsApproval(await lockTrucker(tx, userId), details);
  await tx.db
    .updateTable('truckers')
    .set({ ...details, available, ...(reapplies && { approval: 'pending', rejection_reason: null }) })
    .where('user_id', '=', userId)
    .execute();
  if (available !== undefined) tx.signal({ type: 'offers_changed', trucker_id: userId });
  if (reapplies) await notifyOperators(tx, { kind: 'trucker_applied' });
}
