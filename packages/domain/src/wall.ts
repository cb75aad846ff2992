import { approximately, exactly, minus, over, plus, roundedUp, times, type Fraction } from './fraction';

export type LengthUnit = 'm' | 'ft';

/** A wall or an opening, by its sides or by its area. */
export type Surface = { length: number; height: number } | { area: number };

export interface BrickFace {
  length_mm: number;
  height_mm: number;
}

export interface WallPlan {
  unit: LengthUnit;
  walls: Surface[];
  openings: Surface[];
  skins: number;
  joint_mm: number;
  waste_percent: number;
}

/** The count and its working. Only `quantity` is rounded, once and upwards. */
export interface WallEstimate {
  wall_m2: number;
  openings_m2: number;
  net_m2: number;
  bricks_per_m2: number;
  bricks_before_waste: number;
  quantity: number;
}

export const STANDARD_JOINT_MM = 10;

const METRES_PER: Record<LengthUnit, Fraction> = { m: exactly(1), ft: exactly(0.3048) };

function totalM2(surfaces: Surface[], unit: LengthUnit): Fraction {
  const area = surfaces
    .map((each) => ('area' in each ? exactly(each.area) : times(exactly(each.length), exactly(each.height))))
    .reduce(plus, exactly(0));
  return times(area, times(METRES_PER[unit], METRES_PER[unit]));
}

function exactBricksPerM2(brick: BrickFace, jointMm: number): Fraction {
  const withJoint = (sideMm: number) => plus(exactly(sideMm), exactly(jointMm));
  return over(exactly(1_000_000), times(withJoint(brick.length_mm), withJoint(brick.height_mm)));
}

/** Bricks in a square metre of one skin. */
export function bricksPerM2(brick: BrickFace, jointMm = STANDARD_JOINT_MM): number {
  return approximately(exactBricksPerM2(brick, jointMm));
}

export function estimateWall(brick: BrickFace, plan: WallPlan): WallEstimate {
  const walls = totalM2(plan.walls, plan.unit);
  const openings = totalM2(plan.openings, plan.unit);
  const net = minus(walls, openings);
  const perM2 = exactBricksPerM2(brick, plan.joint_mm);
  const laid = times(times(net, perM2), exactly(plan.skins));
  const withWaste = times(laid, plus(exactly(1), over(exactly(plan.waste_percent), exactly(100))));

  return {
    wall_m2: approximately(walls),
    openings_m2: approximately(openings),
    net_m2: approximately(net),
    bricks_per_m2: approximately(perM2),
    bricks_before_waste: approximately(laid),
    quantity: Math.max(0, roundedUp(withWaste)),
  };
}
