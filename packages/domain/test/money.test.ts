import { describe, expect, test } from 'vitest';
import { formatAmount, formatMoney, moneyRate, moneyStyleFor, parseMoney } from '../src/money';
import { EUR, fc, GBP, LOCALES, outcome } from './support';

const JPY = moneyStyleFor('JPY', 'en-US');
const KWD = moneyStyleFor('KWD', 'en-US');

describe('writing', () => {
  test("35000 minor units follow the currency's own digits", () => {
    expect([JPY, GBP, KWD, EUR].map((style) => formatMoney(35_000, style))).toEqual([
      '¥35,000',
      '£350.00',
      'KWD\u00a035.000',
      '350,00\u00a0€',
    ]);
  });

  test('small, negative and vast amounts are exact', () => {
    expect([0, 5, -1250, Number.MAX_SAFE_INTEGER].map((minor) => formatMoney(minor, GBP))).toEqual([
      '£0.00',
      '£0.05',
      '−£12.50',
      '£90,071,992,547,409.91',
    ]);
  });

  test.each(LOCALES.filter((locale) => locale !== 'pt-CV'))('%s is written as Intl writes it', (locale) => {
    for (const currency of ['USD', 'EUR', 'JPY', 'KWD', 'INR']) {
      const style = moneyStyleFor(currency, locale);
      const intl = new Intl.NumberFormat(locale, { style: 'currency', currency, numberingSystem: 'latn' });
      expect(formatMoney(123_456_789, style)).toBe(intl.format(123_456_789 / 10 ** style.currency_digits));
    }
  });
});

describe('reading', () => {
  test.each([
    ['19.99', 1999],
    ['0.57', 57],
    ['0.29', 29],
    ['350,50', 35_050],
    ['350.5', 35_050],
    ['$1,250.00', 125_000],
    ['1.250,00', 125_000],
    ['1 250', 125_000],
    ['£ 350', 35_000],
    ['£.50', 50],
    ['350€', 35_000],
    ['1.250,-', 125_000],
    ['350/-', 35_000],
    ['-£5', -500],
  ])('%j is %d in any market', (typed, minor) => {
    expect(outcome(parseMoney(typed, GBP))).toBe(minor);
    expect(outcome(parseMoney(typed, EUR))).toBe(minor);
  });

  test("the market's own code or sign may stand at either end, in any case", () => {
    for (const typed of ['gbp 350', '350 GBP', 'GBP £350'])
      expect(outcome(parseMoney(typed, GBP))).toBe(35_000);
  });

  test('the full stop of an abbreviated sign is no decimal point', () => {
    const rupees = moneyStyleFor('PKR', 'en-PK');
    expect(parseMoney('Rs.500', rupees)).toEqual(parseMoney('500', rupees));
    expect(outcome(parseMoney('350 kr', moneyStyleFor('DKK', 'da-DK')))).toBe(35_000);
  });

  test.each([
    ['1.5', JPY, /whole number/],
    ['19.999', GBP, /at most 2 decimal places/],
    ['12€50', EUR, /digits only/],
    ['350 USD', GBP, /digits only/],
    ['50p', GBP, /digits only/],
    ['£', GBP, /Enter an amount/],
    ['£'.repeat(100_000), GBP, /too long/],
  ])('case %# is refused with its cause', (typed, style, cause) => {
    expect(outcome(parseMoney(typed, style))).toMatch(cause);
  });
});

describe('round trips', () => {
  test.each(LOCALES)('every currency reads back in %s', (locale) => {
    const misread = Intl.supportedValuesOf('currency').filter((currency) => {
      const style = moneyStyleFor(currency, locale);
      return [7, 1000, 123_456, -98_765_432].some(
        (minor) => outcome(parseMoney(formatMoney(minor, style), style)) !== minor,
      );
    });
    expect(misread).toEqual([]);
  });

  test('any amount reads back, with its sign or without', () => {
    const anyStyle = fc
      .tuple(fc.constantFrom('JPY', 'EUR', 'KWD'), fc.constantFrom(...LOCALES))
      .map(([currency, locale]) => moneyStyleFor(currency, locale));
    fc.assert(
      fc.property(fc.oneof(fc.nat(2_000_000), fc.maxSafeInteger()), anyStyle, (minor, style) => {
        expect(outcome(parseMoney(formatMoney(minor, style), style))).toBe(minor);
        expect(outcome(parseMoney(formatAmount(minor, style), style))).toBe(minor);
      }),
    );
  });
});

describe('a rate', () => {
  test('rounds half up', () => {
    expect([moneyRate(5, 1, 2), moneyRate(35_000, 1000, 12_000)]).toEqual([3, 2917]);
  });

  test('is within half a unit of the true value, past the range of floats', () => {
    const anyCount = fc.integer({ min: 1000, max: 1_000_000 });
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e12 }), anyCount, anyCount, (minor, times, over) => {
        const error = BigInt(moneyRate(minor, times, over)) * BigInt(over) - BigInt(minor) * BigInt(times);
        expect(Math.abs(Number(error))).toBeLessThanOrEqual(over / 2);
      }),
    );
  });
});
