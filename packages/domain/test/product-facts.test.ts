import { expect, test } from 'vitest';
import { costPerM2Minor, formatTonnes, wallAreaM2, weightPerM2Kg } from '../src/product-facts';
import { bricksPerM2, estimateWall } from '../src/wall';
import { anyDecimal, EUR, fc, GBP } from './support';

const side = fc.integer({ min: 1, max: 5000 });
const anyBrick = fc.record({
  length_mm: side,
  height_mm: side,
  unit_price_minor: fc.integer({ min: 1, max: 1e6 }),
});

test('a dearer block can make a cheaper wall', () => {
  expect(costPerM2Minor({ length_mm: 215, height_mm: 65, unit_price_minor: 85 })).toBe(5037);
  expect(costPerM2Minor({ length_mm: 390, height_mm: 190, unit_price_minor: 240 })).toBe(3000);
  expect(weightPerM2Kg({ length_mm: 390, height_mm: 190, weight_kg: 17 })).toBe(212.5);
});

test("the cost per m² is the calculator's count at the unit price, to the nearest unit", () => {
  fc.assert(
    fc.property(anyBrick, (brick) => {
      expect(Math.abs(costPerM2Minor(brick) - bricksPerM2(brick) * brick.unit_price_minor)).toBeLessThan(
        0.502,
      );
    }),
  );
});

test('the count for a wall covers it, and one brick fewer would not', () => {
  fc.assert(
    fc.property(anyBrick, anyDecimal(1, 1000, 2), (brick, area) => {
      const plan = { unit: 'm', walls: [{ area }], openings: [], skins: 1, joint_mm: 10, waste_percent: 0 };
      const { quantity } = estimateWall(brick, plan);
      expect(wallAreaM2(brick, quantity)).toBeGreaterThan(area * (1 - 1e-7));
      expect(wallAreaM2(brick, quantity - 1)).toBeLessThan(area * (1 + 1e-7));
    }),
  );
});

test('a load shows in tonnes, however light', () => {
  expect([2956.8, 2.2].map((kg) => formatTonnes(kg, GBP))).toEqual(['2.96 t', '0.0022 t']);
  expect(formatTonnes(1_250_500, EUR)).toBe('1.250,5 t');
});
