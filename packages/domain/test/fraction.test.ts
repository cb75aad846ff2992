import { expect, test } from 'vitest';
import { approximately, exactly, minus, over, plus, roundedUp, times, type Fraction } from '../src/fraction';
import { anyDecimal, fc } from './support';

const expectSame = ([a, b]: Fraction, [c, d]: Fraction) => expect(a * d).toBe(c * b);

test('a number is taken as the decimal that it prints as', () => {
  expectSame(plus(exactly(0.1), exactly(0.2)), [3n, 10n]);
  expectSame(exactly(-1.5e-7), [-15n, 10n ** 8n]);
  expectSame(exactly(1e21), [10n ** 21n, 1n]);
});

test('each operation undoes its inverse exactly', () => {
  fc.assert(
    fc.property(anyDecimal(-1e6, 1e6, 3), anyDecimal(0.001, 1e6, 3), (left, right) => {
      expectSame(minus(plus(exactly(left), exactly(right)), exactly(right)), exactly(left));
      expectSame(over(times(exactly(left), exactly(right)), exactly(right)), exactly(left));
    }),
  );
});

test('rounding up and approximating agree with the number, on both sides of zero', () => {
  fc.assert(
    fc.property(anyDecimal(-1e6, 1e6, 3), (value) => {
      expect(roundedUp(exactly(value))).toBe(Math.ceil(value) + 0);
      expect(approximately(exactly(value))).toBe(value);
    }),
  );
});
