import { expect, test } from 'vitest';
import { bricksPerM2, estimateWall, type WallPlan } from '../src/wall';
import { fc } from './support';

const UK_FACING = { length_mm: 215, height_mm: 65 };
const INDIAN_MODULAR = { length_mm: 190, height_mm: 90 };

const plan = (changes: Partial<WallPlan>): WallPlan => ({
  unit: 'm',
  walls: [{ area: 1 }],
  openings: [],
  skins: 1,
  joint_mm: 10,
  waste_percent: 0,
  ...changes,
});

test.each([
  ['UK facing', 215, 65, 59.3],
  ['US modular', 194, 57, 73.2],
  ['Indian modular', 190, 90, 50],
  ['Australian', 230, 76, 48.4],
  ['Fly ash', 230, 70, 52.1],
  ['Hollow block', 390, 190, 12.5],
])('%s, %d × %d mm, lays %d to the square metre', (_name, length_mm, height_mm, perM2) => {
  expect(bricksPerM2({ length_mm, height_mm })).toBeCloseTo(perM2, 1);
});

test('an exact count is not rounded up by floating point', () => {
  expect(estimateWall(INDIAN_MODULAR, plan({ waste_percent: 10 })).quantity).toBe(55);
});

test('the working is shown, and only the count is rounded', () => {
  const walls = [{ length: 5, height: 2.4 }, { area: 3 }];
  const openings = [{ length: 0.9, height: 2.1 }];
  expect(estimateWall(INDIAN_MODULAR, plan({ walls, openings, skins: 2, waste_percent: 5 }))).toEqual({
    wall_m2: 15,
    openings_m2: 1.89,
    net_m2: 13.11,
    bricks_per_m2: 50,
    bricks_before_waste: 1311,
    quantity: 1377,
  });
});

test('feet are converted exactly', () => {
  expect(estimateWall(UK_FACING, plan({ unit: 'ft', walls: [{ length: 10, height: 10 }] })).net_m2).toBe(
    9.290304,
  );
});

test('openings larger than the wall need no bricks', () => {
  expect(estimateWall(UK_FACING, plan({ openings: [{ area: 2 }] })).quantity).toBe(0);
});

test('the count is the least that covers the wall, by whole-number arithmetic', () => {
  // Round figures too, since they land on whole counts, where a rounding error shows.
  const upTo = (max: number, step: number) =>
    fc.oneof(
      fc.integer({ min: 1, max }),
      fc.integer({ min: 1, max: max / step }).map((steps) => steps * step),
    );
  const inThousandths = fc.tuple(upTo(20_000, 500), upTo(5000, 500));
  const anyJob = fc.record({
    brick: fc.oneof(
      fc.constant(INDIAN_MODULAR),
      fc.record({ length_mm: upTo(600, 10), height_mm: upTo(300, 10) }),
    ),
    unit: fc.constantFrom('m' as const, 'ft' as const),
    walls: fc.array(inThousandths, { minLength: 1, maxLength: 6 }),
    openings: fc.array(inThousandths, { maxLength: 2 }),
    skins: fc.integer({ min: 1, max: 2 }),
    jointTenths: fc.oneof(fc.constant(100), fc.nat(500)),
    wasteTenths: fc.oneof(fc.constant(100), fc.nat(1000)),
  });
  const sides = ([length, height]: number[]) => ({ length: length / 1000, height: height / 1000 });
  const millionths = (all: number[][]) => all.reduce((sum, [a, b]) => sum + BigInt(a * b), 0n);

  fc.assert(
    fc.property(anyJob, ({ brick, unit, walls, openings, skins, jointTenths, wasteTenths }) => {
      const { quantity } = estimateWall(brick, {
        unit,
        walls: walls.map(sides),
        openings: openings.map(sides),
        skins,
        joint_mm: jointTenths / 10,
        waste_percent: wasteTenths / 10,
      });

      // Both in billionths of a square tenth of a millimetre.
      const unitSquare = unit === 'm' ? 10_000n ** 2n : 3048n ** 2n;
      const needed =
        (millionths(walls) - millionths(openings)) * unitSquare * BigInt(skins * (1000 + wasteTenths));
      const each =
        BigInt((brick.length_mm * 10 + jointTenths) * (brick.height_mm * 10 + jointTenths)) * 10n ** 9n;
      expect(BigInt(quantity)).toBe(needed <= 0n ? 0n : (needed + each - 1n) / each);
    }),
  );
});
