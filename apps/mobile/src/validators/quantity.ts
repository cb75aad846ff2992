import type { Product } from '@brickbid/domain/contract';
import { parseNumber, type NumberStyle } from '@brickbid/domain/numbers';
import { quantityProblem } from '@brickbid/domain/pricing';

export type OrderTerms = Pick<Product, 'unit_price_minor' | 'min_order' | 'stock'>;

interface QuantityReading {
  /** Missing when the text is no number, or too large a one to price. */
  quantity?: number;
  /** Why it can't be ordered, with the nearest quantity that can. */
  problem?: { message: string; nearest: number | null };
}

export function readQuantity(typed: string, terms: OrderTerms, style: NumberStyle): QuantityReading {
  const parsed = parseNumber(typed, style);
  if (!parsed.ok) return { problem: { message: parsed.message, nearest: null } };
  const problem = quantityProblem(parsed.value, terms, style);
  const canBePriced = parsed.value >= 0 && problem?.reason !== 'order_too_large';
  return { quantity: canBePriced ? parsed.value : undefined, problem };
}
