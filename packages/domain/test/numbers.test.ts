import { describe, expect, test } from 'vitest';
import { moneyStyleFor } from '../src/money';
import { countOf, formatNumber, formatScaled, parseNumber, parseScaled } from '../src/numbers';
import { EUR, fc, GBP, LOCALES, outcome } from './support';

const anyStyle = fc.constantFrom(...LOCALES.map((locale) => moneyStyleFor('USD', locale)));

describe('reading a count', () => {
  test.each([
    '12000',
    '12,000',
    '12 000',
    ' 12000 ',
    '12.000',
    "12'000",
    '12’000',
    '12\u00a0000',
    '12\u202f000',
    '\t12000\r\n',
    '\ufeff12000',
    '\u200e12000',
    '+12000',
    '012000',
    '12000.0',
    '12,000.00',
    '12.000,00',
    '１２，０００',
    '١٢٬٠٠٠',
    '१२,०००',
    '๑๒๐๐๐',
  ])('%j is 12000 in any market', (typed) => {
    expect(outcome(parseNumber(typed, GBP))).toBe(12_000);
    expect(outcome(parseNumber(typed, EUR))).toBe(12_000);
  });

  test('lakhs are read anywhere', () => {
    expect(outcome(parseNumber('12,34,567', GBP))).toBe(1_234_567);
  });

  test.each([
    ['', /Enter a number/],
    ['  ', /Enter a number/],
    ['twelve', /digits only/],
    ['1e3', /digits only/],
    ['0x10', /digits only/],
    ['10²', /digits only/],
    ['1½', /digits only/],
    ['100-200', /digits only/],
    ['.', /digits only/],
    ['12.5', /whole number/],
    ['1,2,3', /separators are unclear/],
    ['12 34', /separators are unclear/],
    ['1,234.567.890', /separators are unclear/],
    ['9007199254740993', /too large/],
  ])('%j is refused with its cause', (typed, cause) => {
    expect(outcome(parseNumber(typed, GBP))).toMatch(cause);
  });

  test('a pasted wall of digits is refused', () => {
    expect(outcome(parseNumber(`0.${'0'.repeat(1_000_000)}1`, GBP))).toMatch(/too long/);
  });
});

describe('reading a measure', () => {
  test('either mark is a decimal mark where it cannot be grouping', () => {
    for (const style of [GBP, EUR]) {
      expect(['2.5', '2,5', '.5', '0,500'].map((typed) => outcome(parseNumber(typed, style, 3)))).toEqual([
        2.5, 2.5, 0.5, 0.5,
      ]);
    }
  });

  test("the market's locale decides a mark that could mean either", () => {
    const readings = (typed: string) => [GBP, EUR].map((style) => outcome(parseNumber(typed, style, 3)));
    expect(readings('1,250')).toEqual([1250, 1.25]);
    expect(readings('1.250')).toEqual([1.25, 1250]);
  });

  test('extra decimals are refused, never rounded', () => {
    expect(outcome(parseNumber('2.25', GBP, 1))).toBe('Use at most 1 decimal place');
  });
});

describe('writing', () => {
  test.each([
    [1234567.5, 2, '1,234,567.5'],
    [999.996, 2, '1,000'],
    [-123456, 0, '-123,456'],
    [-0.001, 1, '0'],
  ])('%d to %d places is %s', (value, decimals, text) => {
    expect(formatNumber(value, GBP, decimals)).toBe(text);
  });

  test('India groups in lakhs', () => {
    expect(formatNumber(123456789, moneyStyleFor('INR', 'en-IN'))).toBe('12,34,56,789');
  });

  test('nouns agree with their count', () => {
    expect([0, 1, 2].map((count) => countOf(count, 'bid'))).toEqual(['0 bids', '1 bid', '2 bids']);
  });
});

describe('in every locale', () => {
  const anyDecimals = fc.integer({ min: 0, max: 3 });

  test('a scaled number reads back as it was written', () => {
    fc.assert(
      fc.property(fc.maxSafeInteger(), anyDecimals, anyStyle, (value, decimals, style) => {
        expect(outcome(parseScaled(formatScaled(value, decimals, style), decimals, style))).toBe(value);
      }),
    );
  });

  test('a measure reads back as it was written', () => {
    const anyUnits = fc.oneof(
      fc.nat(),
      fc.nat(2_000_000),
      fc.nat(999_999).map((whole) => whole * 1000),
    );
    fc.assert(
      fc.property(anyUnits, anyDecimals, anyStyle, (units, decimals, style) => {
        const value = units / 10 ** decimals;
        expect(outcome(parseNumber(formatNumber(value, style, decimals), style, decimals))).toBe(value);
      }),
    );
  });

  test('whatever is accepted keeps every significant digit that was typed', () => {
    const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    const anyTyping = fc.string({ unit: fc.constantFrom(...'0012345789.,  -'), maxLength: 9 });
    fc.assert(
      fc.property(anyTyping, anyDecimals, anyStyle, (typed, decimals, style) => {
        const parsed = parseScaled(typed, decimals, style);
        fc.pre(parsed.ok);
        expect(significant(String(parsed.value))).toBe(significant(typed));
      }),
    );
  });
});
