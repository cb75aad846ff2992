import { ROLES, type Role } from '@brickbid/domain/vocabulary';
import type { Account } from '@/stores/session';

export type Standing = Role | 'newcomer' | 'guest';

export const standingOf = (account: Account | null): Standing =>
  account ? (account.role ?? 'newcomer') : 'guest';

/** Who may open the routes in each group of `app/`. The server checks every call for itself. */
const AUDIENCES: Record<string, readonly Standing[]> = {
  '(guest)': ['guest'],
  '(account)': ['newcomer', ...ROLES],
  '(newcomer)': ['newcomer'],
  '(tabs)': ROLES,
  '(member)': ROLES,
  '(parties)': ['client', 'trucker'],
  '(client)': ['client'],
  '(trucker)': ['trucker'],
  '(operator)': ['operator'],
  // The root address has no screen of its own.
  index: [],
};

export function mayOpen(routeName: string, standing: Standing): boolean {
  const [group = ''] = routeName.split('/');
  return AUDIENCES[group]?.includes(standing) ?? true;
}

export const HOME: Record<Standing, string> = {
  guest: '/welcome',
  newcomer: '/onboarding',
  client: '/catalogue',
  trucker: '/jobs',
  operator: '/operator/orders',
};
