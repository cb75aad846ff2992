import {
  id,
  instant,
  type Deletion,
  type DeletionPreview,
  type DeletionQuery,
  type Page,
} from '@brickbid/domain/contract';
import { daysLeft, deletionDueAt } from '@brickbid/domain/privacy';
import type { Instant } from '@brickbid/domain/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../platform/database/engine';
import { badCursor, toPage } from '../platform/database/paging';
import type { Scope } from '../platform/platform';
import { found } from '../platform/refusal';
import { blockersOf } from './blockers';
import { previewErasure } from './inventory/holdings';

export const selectRequests = (db: Db) =>
  db
    .selectFrom('users')
    .innerJoin('deletions', 'deletions.user_id', 'users.id')
    .selectAll('deletions')
    .select(['users.id', 'role', 'deletion_requested_at', 'deleted_at'])
    .where('deletion_requested_at', 'is not', null)
    .$narrowType<{ deletion_requested_at: Instant }>();

export type RequestRow = Awaited<ReturnType<ReturnType<typeof selectRequests>['executeTakeFirstOrThrow']>>;

async function toDeletion({ db, now }: Scope, request: RequestRow): Promise<Deletion> {
  const { deletion_requested_at: requested_at, deleted_at: completed_at } = request;
  const due_at = deletionDueAt(requested_at);
  return {
    ...request,
    requested_at,
    due_at,
    completed_at,
    days_left: daysLeft(due_at, completed_at ?? now),
    blockers: completed_at ? [] : await blockersOf(db, request),
  };
}

export async function readDeletion(scope: Scope, userId: string): Promise<Deletion> {
  const request = await selectRequests(scope.db).where('users.id', '=', userId).executeTakeFirst();
  return toDeletion(scope, found(request, 'deletion request'));
}

export async function previewDeletion(scope: Scope, userId: string): Promise<DeletionPreview> {
  const deletion = await readDeletion(scope, userId);
  const effect = await previewErasure(scope.db, { id: userId, role: deletion.role });
  return { ...deletion, ...effect, erased: deletion.erased ?? effect.erased };
}

const Cursor = z.tuple([instant, id]);

const LISTS = {
  open: { deleted: 'is', by: 'deletion_requested_at', direction: 'asc', onwards: '>' },
  completed: { deleted: 'is not', by: 'deleted_at', direction: 'desc', onwards: '<' },
} as const;

/** Open requests, the first due first; or completed ones, the latest first. */
export async function listDeletions(
  scope: Scope,
  { state, limit, cursor }: DeletionQuery,
): Promise<Page<Deletion>> {
  const { deleted, by, direction, onwards } = LISTS[state];
  let query = selectRequests(scope.db).where('deleted_at', deleted, null);
  if (cursor !== undefined) {
    const { data: last } = Cursor.safeParse(cursor.split('_'));
    if (!last) throw badCursor();
    query = query.where(sql`(${sql.ref(by)}, users.id)`, onwards, sql`(${sql.join(last)})`);
  }
  const rows = await query
    .orderBy(by, direction)
    .orderBy('users.id', direction)
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => `${row[by]}_${row.id}`);
  return { ...page, items: await Promise.all(page.items.map((request) => toDeletion(scope, request))) };
}
