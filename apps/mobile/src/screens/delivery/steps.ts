import type { OrderDetail } from '@brickbid/domain/contract';

export const TRUCKER_STEPS = ['loaded', 'depart', 'arrived', 'delivered'] as const;
export type TruckerStep = (typeof TRUCKER_STEPS)[number];

export const STEP_LABELS: Record<TruckerStep, string> = {
  loaded: 'Loaded',
  depart: 'Depart',
  arrived: 'Arrived',
  delivered: 'Delivered',
};

export const nextStep = ({ actions }: OrderDetail) => TRUCKER_STEPS.find((step) => actions.includes(step));
