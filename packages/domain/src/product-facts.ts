import { moneyRate } from './money';
import { formatNumber, type NumberStyle } from './numbers';
import { bricksPerM2, STANDARD_JOINT_MM, type BrickFace } from './wall';

export interface BrickSize extends BrickFace {
  width_mm: number;
}

export const sidesOf = (brick: BrickSize): number[] => [brick.length_mm, brick.width_mm, brick.height_mm];

export const formatSize = (brick: BrickSize): string => `${sidesOf(brick).join(' × ')} mm`;

export const formatStrength = (mpa: number, style: NumberStyle): string =>
  `${formatNumber(mpa, style, 2)} MPa`;

/** A load in tonnes, to the nearest 10 kg, or finer for one that would show as next to nothing. */
export const formatTonnes = (kg: number, style: NumberStyle): string =>
  `${formatNumber(kg / 1000, style, kg < 100 ? 4 : 2)} t`;

/** What the bricks in a square metre of one skin cost, with standard joints and no waste. */
export function costPerM2Minor(brick: BrickFace & { unit_price_minor: number }): number {
  const laidMm2 = (brick.length_mm + STANDARD_JOINT_MM) * (brick.height_mm + STANDARD_JOINT_MM);
  return moneyRate(brick.unit_price_minor, 1_000_000, laidMm2);
}

export const weightPerM2Kg = (brick: BrickFace & { weight_kg: number }): number =>
  bricksPerM2(brick) * brick.weight_kg;

/** The area of one skin that a quantity builds, with standard joints and no waste. */
export const wallAreaM2 = (brick: BrickFace, quantity: number): number => quantity / bricksPerM2(brick);

export const canBeOrdered = (product: { active: boolean; min_order: number; stock: number }): boolean =>
  product.active && product.stock >= product.min_order;

/** A rough guide to what a compressive strength is chosen for. */
export function strengthClass(mpa: number): string {
  if (mpa < 7) return 'light duty, such as partitions and infill';
  if (mpa < 20) return 'usual for garden walls and low-rise building';
  if (mpa < 50) return 'usual for load-bearing house walls';
  return 'engineering grade, for heavy loads';
}
