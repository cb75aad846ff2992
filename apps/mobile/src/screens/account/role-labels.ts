import type { Role } from '@brickbid/domain/vocabulary';

export const ROLE_LABELS: Record<Role, string> = {
  client: 'Client',
  trucker: 'Trucker',
  operator: 'Operator',
};
