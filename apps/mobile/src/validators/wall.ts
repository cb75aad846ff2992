import { FIELDS, type NumberRule } from '@brickbid/domain/fields';
import { formatNumber, parseNumber, type NumberStyle } from '@brickbid/domain/numbers';
import { estimateWall, type LengthUnit, type Surface, type WallPlan } from '@brickbid/domain/wall';
import type { SurfaceDraft, WallDraft } from '@/stores/wall';

/** A typed measure. With neither a value nor an error, it hasn't been given yet. */
export interface Measure {
  value?: number;
  error?: string;
  hint?: string;
}

/** The unit that the field shows may be typed as well, as in "12 m". */
const OWN_UNIT = {
  m: /\s*(sq\.? ?)?(m|metres?|meters?)[2²]?\s*$/i,
  ft: /\s*((sq\.? ?)?(ft|feet|foot)[2²]?|['’′])\s*$/i,
  mm: /\s*mm\s*$/i,
  '%': /\s*%\s*$/,
};

function readMeasure(
  typed: string,
  unit: keyof typeof OWN_UNIT,
  rule: NumberRule,
  style: NumberStyle,
): Measure {
  const text = typed.replace(OWN_UNIT[unit], '').trim();
  if (/^[.,]?$/.test(text)) return {};
  const parsed = parseNumber(text, style, rule.decimals);
  if (!parsed.ok) return { error: parsed.message };
  // Typing 0.9 passes through 0.
  if (parsed.value === 0 && rule.min > 0) return {};
  const error = rule.problem(parsed.value);
  if (error) return { error };
  const couldMeanEither = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  const reading = formatNumber(parsed.value, { ...style, group_mark: '' }, rule.decimals);
  return { value: parsed.value, hint: couldMeanEither ? `Read as ${reading} ${unit}` : undefined };
}

export function readSurface(draft: SurfaceDraft, unit: LengthUnit, style: NumberStyle) {
  const side = (typed: string) => (draft.byArea ? {} : readMeasure(typed, unit, FIELDS.wall_side, style));
  const [length, height] = [side(draft.length), side(draft.height)];
  const area = draft.byArea ? readMeasure(draft.area, unit, FIELDS.wall_area, style) : {};

  let surface: Surface | undefined;
  if (area.value) surface = { area: area.value };
  else if (length.value && height.value) surface = { length: length.value, height: height.value };
  return { length, height, area, surface, invalid: Boolean(length.error ?? height.error ?? area.error) };
}

export const readOptions = (draft: Pick<WallDraft, 'joint_mm' | 'waste_percent'>, style: NumberStyle) => ({
  joint: readMeasure(draft.joint_mm, 'mm', FIELDS.joint_mm, style),
  waste: readMeasure(draft.waste_percent, '%', FIELDS.waste_percent, style),
});

/** The net area is the same whatever the brick. */
const ANY_BRICK = { length_mm: 1, height_mm: 1 };

interface WallReading {
  /** Missing until there is a wall to build and nothing is mistyped. */
  plan?: WallPlan;
  net_m2?: number;
  /** Something is mistyped, or `problem` says what else is wrong. */
  faulty?: boolean;
  problem?: string;
}

export function readWall(draft: WallDraft, style: NumberStyle): WallReading {
  const { unit, skins } = draft;
  const { joint, waste } = readOptions(draft, style);
  const walls = draft.walls.map((each) => readSurface(each, unit, style));
  const openings = draft.openings.map((each) => readSurface(each, unit, style));
  const plan = {
    unit,
    skins,
    walls: walls.flatMap(({ surface }) => surface ?? []),
    openings: openings.flatMap(({ surface }) => surface ?? []),
    joint_mm: joint.value ?? 0,
    waste_percent: waste.value ?? 0,
  };

  const mistyped =
    Boolean(joint.error ?? waste.error) || [...walls, ...openings].some((each) => each.invalid);
  if (mistyped || plan.walls.length === 0) return { faulty: mistyped };
  const { net_m2 } = estimateWall(ANY_BRICK, plan);
  if (net_m2 <= 0) return { faulty: true, problem: 'The openings leave no wall to build.' };
  return { plan, net_m2 };
}
