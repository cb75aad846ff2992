import type { Order } from '@brickbid/domain/contract';
import { formatNumber, type NumberStyle } from '@brickbid/domain/numbers';
import type { ApiError } from '@/services/api-error';

/** Why accepting or paying was refused. The stock left means little without what the order needs. */
export function refusalWords(error: ApiError, order: Order, style: NumberStyle): string {
  if (error.reason !== 'insufficient_stock') return error.message;
  const needed = formatNumber(order.quantity, style);
  return `${error.message} This order needs ${needed}, so nothing was charged. Wait for more stock, or cancel it and order fewer.`;
}
