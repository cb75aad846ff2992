import { formatMoney, type MoneyStyle } from './money';
import { formatNumber, type NumberStyle } from './numbers';
import type { Problem } from './problem';

export const MAX_SUBTOTAL_MINOR = 1e12;
const FEE_CEILING = 10;

interface Stocked {
  unit_price_minor: number;
  min_order: number;
  stock: number;
}

export const subtotalOf = (quantity: number, unitPriceMinor: number): number => quantity * unitPriceMinor;

export const weightKg = (quantity: number, unitKg: number): number =>
  Math.round(quantity * unitKg * 1000) / 1000;

export const truckloadsFor = (quantity: number, capacityBricks: number): number =>
  Math.ceil(quantity / capacityBricks);

export const maxFeeFor = (subtotalMinor: number): number => subtotalMinor * FEE_CEILING;

export interface QuantityProblem extends Problem {
  reason: 'order_too_large' | 'below_minimum' | 'insufficient_stock';
  /** The nearest quantity that can be ordered, if any can. */
  nearest: number | null;
}

export function quantityProblem(
  quantity: number,
  product: Stocked,
  style: NumberStyle,
): QuantityProblem | undefined {
  const count = (value: number) => formatNumber(value, style);
  const mostByPrice = Math.floor(MAX_SUBTOTAL_MINOR / product.unit_price_minor);
  const most = Math.min(product.stock, mostByPrice);
  const nearest = most < product.min_order ? null : Math.min(Math.max(quantity, product.min_order), most);

  if (quantity > mostByPrice) {
    return { reason: 'order_too_large', message: `One order can hold up to ${count(mostByPrice)}.`, nearest };
  }
  if (quantity < product.min_order) {
    return { reason: 'below_minimum', message: `Minimum order is ${count(product.min_order)}.`, nearest };
  }
  if (quantity > product.stock) {
    return { reason: 'insufficient_stock', message: stockMessage(product.stock, style), nearest };
  }
}

export function stockMessage(stock: number, style: NumberStyle): string {
  return stock === 0 ? 'Out of stock.' : `Only ${formatNumber(stock, style)} in stock.`;
}

export function feeProblem(feeMinor: number, maxFeeMinor: number, style: MoneyStyle): Problem | undefined {
  if (feeMinor <= 0) return { reason: 'fee_too_low', message: 'The fee must be more than 0.' };
  if (feeMinor > maxFeeMinor) {
    const most = formatMoney(maxFeeMinor, style);
    return {
      reason: 'fee_too_high',
      message: `The fee can be at most ${most}, ${FEE_CEILING} times the price of the bricks.`,
    };
  }
}

/** What the trucker keeps when the client cancels at `loading`. An odd unit goes to the client. */
export const loadingChargeFor = (feeMinor: number): number => Math.floor(feeMinor / 2);
