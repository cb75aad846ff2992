import type { QueryKey } from '@tanstack/react-query';
import { keys } from '@/services/keys';
import type { IconName } from '../icon/Icon';

export interface Tab {
  /** The file under `app/(account)/(tabs)`, whose group says who sees the tab. */
  route: string;
  /** Read again when the tab is chosen, since a tab's screen stays mounted. */
  shows: QueryKey;
  label: string;
  /** For a full bar on the narrowest phones. */
  shortLabel?: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: Tab[] = [
  {
    route: '(client)/catalogue',
    shows: keys.products,
    label: 'Catalogue',
    icon: 'grid-outline',
    activeIcon: 'grid',
  },
  {
    route: '(client)/orders',
    shows: keys.orderLists,
    label: 'My orders',
    icon: 'receipt-outline',
    activeIcon: 'receipt',
  },
  {
    route: '(trucker)/jobs',
    shows: keys.jobs,
    label: 'Job board',
    icon: 'briefcase-outline',
    activeIcon: 'briefcase',
  },
  {
    route: '(trucker)/bids',
    shows: keys.ownBids,
    label: 'My bids',
    icon: 'pricetags-outline',
    activeIcon: 'pricetags',
  },
  {
    route: '(trucker)/schedule',
    shows: keys.schedule,
    label: 'Schedule',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
  },
  {
    route: '(operator)/operator/orders',
    shows: keys.orderLists,
    label: 'Orders',
    icon: 'receipt-outline',
    activeIcon: 'receipt',
  },
  {
    route: '(operator)/operator/products',
    shows: keys.products,
    label: 'Products',
    icon: 'cube-outline',
    activeIcon: 'cube',
  },
  {
    route: '(operator)/operator/truckers',
    shows: keys.truckers,
    label: 'Truckers',
    icon: 'people-outline',
    activeIcon: 'people',
  },
  {
    route: '(operator)/operator/deletions',
    shows: keys.deletions,
    label: 'Deletions',
    icon: 'trash-outline',
    activeIcon: 'trash',
  },
  {
    route: 'notifications',
    shows: keys.notifications,
    label: 'Notifications',
    shortLabel: 'Alerts',
    icon: 'notifications-outline',
    activeIcon: 'notifications',
  },
  { route: 'profile', shows: keys.me, label: 'Profile', icon: 'person-outline', activeIcon: 'person' },
];
