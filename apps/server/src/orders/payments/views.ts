import type { Payment } from '@brickbid/domain/contract';
import type { PaymentRow } from '../../platform/database/tables';
import type { Transfer } from '../../platform/gateway';
import type { Platform } from '../../platform/platform';

/** The gateway knows a payment by its id. */
export const toPayment = (payment: PaymentRow): Payment => ({ ...payment, provider_ref: payment.id });

export async function toTransfer(
  platform: Platform,
  { id, order_id, amount_minor }: PaymentRow,
): Promise<Transfer> {
  const { market } = await platform.scope();
  return { key: id, order_id, amount_minor, currency: market.currency };
}
