import type { IconName } from '../icon/Icon';

export interface Tab {
  /** The file under `app/(account)/(tabs)`, whose group says who sees the tab. */
  route: string;
  label: string;
  /** For a full bar on the narrowest phones. */
  shortLabel?: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: Tab[] = [
  { route: '(client)/catalogue', label: 'Catalogue', icon: 'grid-outline', activeIcon: 'grid' },
  { route: '(client)/orders', label: 'My orders', icon: 'receipt-outline', activeIcon: 'receipt' },
  { route: '(trucker)/jobs', label: 'Job board', icon: 'briefcase-outline', activeIcon: 'briefcase' },
  { route: '(trucker)/bids', label: 'My bids', icon: 'pricetags-outline', activeIcon: 'pricetags' },
  { route: '(trucker)/schedule', label: 'Schedule', icon: 'calendar-outline', activeIcon: 'calendar' },
  { route: '(operator)/operator/orders', label: 'Orders', icon: 'receipt-outline', activeIcon: 'receipt' },
  { route: '(operator)/operator/products', label: 'Products', icon: 'cube-outline', activeIcon: 'cube' },
  { route: '(operator)/operator/truckers', label: 'Truckers', icon: 'people-outline', activeIcon: 'people' },
  { route: '(operator)/operator/deletions', label: 'Deletions', icon: 'trash-outline', activeIcon: 'trash' },
  {
    route: 'notifications',
    label: 'Notifications',
    shortLabel: 'Alerts',
    icon: 'notifications-outline',
    activeIcon: 'notifications',
  },
  { route: 'profile', label: 'Profile', icon: 'person-outline', activeIcon: 'person' },
];
