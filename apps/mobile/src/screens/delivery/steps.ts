export const TRUCKER_STEPS = ['loaded', 'depart', 'arrived', 'delivered'] as const;
export type TruckerStep = (typeof TRUCKER_STEPS)[number];

export const STEP_LABELS: Record<TruckerStep, string> = {
  loaded: 'Loaded',
  depart: 'Depart',
  arrived: 'Arrived',
  delivered: 'Delivered',
};
