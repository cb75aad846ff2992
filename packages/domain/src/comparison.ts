import type { NumberStyle } from './numbers';
import { quantityProblem, subtotalOf, weightKg, type QuantityProblem } from './pricing';
import { estimateWall, type BrickFace, type WallPlan } from './wall';

export const MAX_COMPARED = 3;

/** Which values win a row. A null takes no part, and nothing wins unless it beats something. */
export function bestOf(values: (number | null)[], better: 'lower' | 'higher'): boolean[] {
  const rivals = values.filter((value) => value !== null);
  const best = better === 'lower' ? Math.min(...rivals) : Math.max(...rivals);
  const beatsSomething = rivals.some((value) => value !== best);
  return values.map((value) => beatsSomething && value === best);
}

interface Offered extends BrickFace {
  weight_kg: number;
  unit_price_minor: number;
  min_order: number;
  stock: number;
}

/** What building a wall with one product takes. */
export interface WallOrder {
  needed: number;
  /** The count raised to the minimum order: what has to be bought. The weight and cost are of this. */
  quantity: number;
  weight_kg: number;
  /** Null when the order would be too large to place. */
  cost_minor: number | null;
  /** Why that quantity can't be ordered. */
  problem: QuantityProblem | undefined;
}

export function orderForWall(product: Offered, plan: WallPlan, style: NumberStyle): WallOrder {
  const needed = estimateWall(product, plan).quantity;
  const quantity = Math.max(needed, product.min_order);
  const problem = quantityProblem(quantity, product, style);
  return {
    needed,
    quantity,
    weight_kg: weightKg(quantity, product.weight_kg),
    cost_minor: problem?.reason === 'order_too_large' ? null : subtotalOf(quantity, product.unit_price_minor),
    problem,
  };
}
