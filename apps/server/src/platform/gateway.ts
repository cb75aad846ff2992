import type { PaymentMethod } from '@brickbid/domain/vocabulary';

export interface Transfer {
  /** Sending the same key again moves no more money and gives the first answer. */
  key: string;
  order_id: string;
  amount_minor: number;
  currency: string;
}

export type ChargeOutcome = 'succeeded' | 'declined';

/** Where a card processor plugs in. A call may hang or throw; it is then made again under its key. */
export interface PaymentGateway {
  /** True when no money moves, which the sheet and the receipt then say. */
  readonly test: boolean;
  charge(transfer: Transfer, method: PaymentMethod): Promise<ChargeOutcome>;
  /** How a charge that we gave up on ended. One that never arrived is declined, now and if it arrives later. */
  closeCharge(transfer: Transfer): Promise<ChargeOutcome>;
  /** Gives back part or all of what was charged for the order. */
  refund(transfer: Transfer): Promise<void>;
}
