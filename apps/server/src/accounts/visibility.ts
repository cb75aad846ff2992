import type { UserRow } from '../platform/database/tables';

export type Named = Pick<UserRow, 'name' | 'deletion_requested_at' | 'deleted_at'>;

export const NAME_COLUMNS = ['users.name', 'users.deletion_requested_at', 'users.deleted_at'] as const;

/** From a deletion request on, a person's profile is hidden from everyone else. */
export const isHidden = (person: Named): boolean =>
  person.deletion_requested_at !== null || person.deleted_at !== null;

export function shownName(person: Named): string {
  if (person.deleted_at) return 'Deleted user';
  return person.deletion_requested_at ? 'Hidden user' : (person.name ?? '');
}
