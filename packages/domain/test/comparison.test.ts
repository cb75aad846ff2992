import { expect, test } from 'vitest';
import { bestOf, orderForWall } from '../src/comparison';
import { estimateWall } from '../src/wall';
import { anyDecimal, fc, GBP } from './support';

const wallOf = (area) => ({
  unit: 'm',
  walls: [{ area }],
  openings: [],
  skins: 1,
  joint_mm: 10,
  waste_percent: 5,
});

test('a value is best when it beats one rival and loses to none', () => {
  const values = fc.array(fc.option(fc.integer({ min: 0, max: 3 })), { maxLength: 3 });
  fc.assert(
    fc.property(values, fc.constantFrom('lower', 'higher'), (row, better) => {
      const beats = (a, b) => a !== null && b !== null && (better === 'lower' ? a < b : a > b);
      const wins = (value) =>
        row.some((other) => beats(value, other)) && !row.some((other) => beats(other, value));
      expect(bestOf(row, better)).toEqual(row.map(wins));
    }),
  );
});

test('the order for a wall is the least that builds it and meets the minimum', () => {
  const count = fc.integer({ min: 1, max: 5000 });
  const product = fc.record({
    length_mm: fc.integer({ min: 100, max: 500 }),
    height_mm: fc.integer({ min: 40, max: 250 }),
    weight_kg: anyDecimal(1, 20, 1),
    unit_price_minor: count,
    min_order: count,
    stock: count,
  });
  fc.assert(
    fc.property(product, anyDecimal(1, 100, 2), (brick, area) => {
      const { needed, quantity, cost_minor, problem } = orderForWall(brick, wallOf(area), GBP);
      expect(needed).toBe(estimateWall(brick, wallOf(area)).quantity);
      expect(quantity).toBe(needed < brick.min_order ? brick.min_order : needed);
      expect(cost_minor).toBe(quantity * brick.unit_price_minor);
      expect(problem?.reason).toBe(quantity > brick.stock ? 'insufficient_stock' : undefined);
    }),
  );
});

test('an order too large to place has no cost', () => {
  const brick = {
    length_mm: 215,
    height_mm: 65,
    weight_kg: 2,
    unit_price_minor: 1e9,
    min_order: 1,
    stock: 1e9,
  };
  expect(orderForWall(brick, wallOf(1000), GBP)).toMatchObject({
    cost_minor: null,
    problem: { reason: 'order_too_large' },
  });
});
