import { expect, test } from 'vitest';
import {
  feeProblem,
  loadingChargeFor,
  MAX_SUBTOTAL_MINOR,
  maxFeeFor,
  quantityProblem,
  subtotalOf,
  truckloadsFor,
  weightKg,
} from '../src/pricing';
import { fc, GBP } from './support';

const PRODUCT = { unit_price_minor: 2500, min_order: 500, stock: 10_000 };

test('a million bricks at 2500 cost exactly 2,500,000,000', () => {
  expect(subtotalOf(1_000_000, 2500)).toBe(2_500_000_000);
});

test('weights carry no floating-point dust, and a part load is a load', () => {
  expect(weightKg(3, 2.2)).toBe(6.6);
  expect([1, 2000, 2001].map((quantity) => truckloadsFor(quantity, 2000))).toEqual([1, 1, 2]);
});

test.each([
  [300, {}, { reason: 'below_minimum', message: 'Minimum order is 500.', nearest: 500 }],
  [10_001, {}, { reason: 'insufficient_stock', message: 'Only 10,000 in stock.', nearest: 10_000 }],
  [500, { stock: 0 }, { reason: 'insufficient_stock', message: 'Out of stock.', nearest: null }],
  [400_000_001, { stock: 1e9 }, { reason: 'order_too_large', nearest: 400_000_000 }],
])('%d of a product with %j is refused', (quantity, changes, problem) => {
  expect(quantityProblem(quantity, { ...PRODUCT, ...changes }, GBP)).toMatchObject(problem);
});

test('a quantity passes exactly when it is within every limit, and the one suggested always passes', () => {
  const upTo = (max: number) => fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max }));
  const anyProduct = fc.record({ unit_price_minor: upTo(1e12), min_order: upTo(1e9), stock: upTo(1e9) });
  fc.assert(
    fc.property(upTo(1e9), anyProduct, (quantity, product) => {
      const subtotal = BigInt(quantity) * BigInt(product.unit_price_minor);
      const allowed =
        quantity >= product.min_order && quantity <= product.stock && subtotal <= MAX_SUBTOTAL_MINOR;
      const problem = quantityProblem(quantity, product, GBP);
      expect(problem === undefined).toBe(allowed);
      if (problem?.nearest) expect(quantityProblem(problem.nearest, product, GBP)).toBeUndefined();
    }),
  );
});

test('a fee is more than 0 and at most ten times the bricks', () => {
  const reasons = [-1, 0, 1, 500_000, 500_001].map((fee) => feeProblem(fee, maxFeeFor(50_000), GBP)?.reason);
  expect(reasons).toEqual(['fee_too_low', 'fee_too_low', undefined, undefined, 'fee_too_high']);
  expect(feeProblem(500_001, 500_000, GBP)?.message).toContain('£5,000.00');
});

test('the largest possible total is still an exact number', () => {
  expect(Number.isSafeInteger(MAX_SUBTOTAL_MINOR + maxFeeFor(MAX_SUBTOTAL_MINOR))).toBe(true);
});

test("half an odd fee rounds in the client's favour", () => {
  expect([1, 35_000, 35_001].map(loadingChargeFor)).toEqual([0, 17_500, 17_500]);
});
