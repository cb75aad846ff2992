import { averageRating } from '@brickbid/domain/bids';
import type { PublicTrucker, TruckerProfile } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import { serves, type Bounds, type Point } from '@brickbid/domain/geo';
import type { Db } from '../platform/database/engine';
import { prepared, type Placeholders } from '../platform/database/prepared';
import { boxAround, inside, locked } from '../platform/database/queries';
import type { TruckerRow, UserRow } from '../platform/database/tables';
import type { Tx } from '../platform/platform';
import { found } from '../platform/refusal';
import { isHidden, NAME_COLUMNS, shownName, type Named } from './visibility';

export type Trucker = TruckerRow & Named & Pick<UserRow, 'phone' | 'company'>;

export const NEW_TRUCKER = {
  available: true,
  approval: 'pending',
  stars_total: 0,
  rating_count: 0,
  completed_jobs: 0,
  cancellations: 0,
} as const;

export const selectTruckers = (db: Db) =>
  db
    .selectFrom('truckers')
    .innerJoin('users', 'users.id', 'truckers.user_id')
    .selectAll('truckers')
    .select([...NAME_COLUMNS, 'users.phone', 'users.company']);

export async function readTrucker(db: Db, id: string): Promise<Trucker> {
  return found(await selectTruckers(db).where('user_id', '=', id).executeTakeFirst(), 'trucker');
}

const lockedTrucker = prepared((db, { id }: Placeholders<{ id: string }>) =>
  locked(selectTruckers(db).where('user_id', '=', id)),
);

/** Whatever books, approves or hides a trucker holds this lock, so that none of them acts on a stale view. */
export async function lockTrucker(tx: Tx, id: string): Promise<Trucker> {
  return found(await lockedTrucker(tx.db, { id }).executeTakeFirst(), 'trucker');
}

export function toTruckerProfile(trucker: TruckerRow): TruckerProfile {
  const { stars_total, ...profile } = trucker;
  return { ...profile, rating_avg: averageRating(stars_total, trucker.rating_count) };
}

export function toPublicTrucker(trucker: Trucker): PublicTrucker {
  const hidden = isHidden(trucker);
  return {
    id: trucker.user_id,
    name: shownName(trucker),
    company: hidden ? null : trucker.company,
    vehicle_type: hidden ? null : trucker.vehicle_type,
    capacity_bricks: hidden ? null : trucker.capacity_bricks,
    rating_avg: averageRating(trucker.stars_total, trucker.rating_count),
    rating_count: trucker.rating_count,
    completed_jobs: trucker.completed_jobs,
    cancellations: trucker.cancellations,
  };
}

const selectWorking = (db: Db, box: Placeholders<Bounds>) =>
  db
    .selectFrom('truckers')
    .select(['user_id', 'base_lat', 'base_lng', 'radius_km'])
    .where('approval', '=', 'approved')
    .where('available', '=', true)
    .where(inside(box, 'base_lat', 'base_lng'))
    .where('user_id', 'not in', (eb) =>
      eb
        .selectFrom('users')
        .select('id')
        .where('deleted_at', 'is', null)
        .where('deletion_requested_at', 'is not', null),
    );

const allWorkingIn = prepared(selectWorking);
const someWorkingIn = prepared((db, box: Placeholders<Bounds>) => selectWorking(db, box).limit(20));

/** The approved, available truckers whose area holds the site. */
export async function truckersServing(db: Db, site: Point): Promise<string[]> {
  const candidates = await allWorkingIn(db, boxAround(site, FIELDS.radius_km.max)).execute();
  return candidates.filter((trucker) => serves(trucker, site)).map((trucker) => trucker.user_id);
}

export async function anyTruckerServes(db: Db, site: Point): Promise<boolean> {
  // Where truckers are many, one of the first few close by settles it.
  const closeBy = await someWorkingIn(db, boxAround(site, 30)).execute();
  return closeBy.some((trucker) => serves(trucker, site)) || (await truckersServing(db, site)).length > 0;
}
