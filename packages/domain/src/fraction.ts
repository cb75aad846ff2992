/** An exact rational number with a positive denominator. */
export type Fraction = readonly [numerator: bigint, denominator: bigint];

/** The decimal that a number prints as, exactly: 0.1 is one tenth. */
export function exactly(value: number): Fraction {
  const [mantissa = '0', exponent = '0'] = value.toExponential().split('e');
  const [whole = '0', decimals = ''] = mantissa.split('.');
  const shift = Number(exponent) - decimals.length;
  const power = BigInt('1' + '0'.repeat(Math.abs(shift)));
  const digits = BigInt(whole + decimals);
  return shift < 0 ? [digits, power] : [digits * power, 1n];
}

export const plus = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * d + c * b, b * d];
export const minus = (left: Fraction, [c, d]: Fraction): Fraction => plus(left, [-c, d]);
export const times = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * c, b * d];
/** The divisor must be positive. */
export const over = (left: Fraction, [c, d]: Fraction): Fraction => times(left, [d, c]);

export const roundedUp = ([a, b]: Fraction): number => Number(a / b + (a % b > 0n ? 1n : 0n));
export const approximately = ([a, b]: Fraction): number => Number((a * 1_000_000_000n) / b) / 1e9;
