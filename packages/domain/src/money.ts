import { formatScaled, parseScaled, plainDigits, type NumberStyle, type Parsed } from './numbers';

export interface MoneyStyle extends NumberStyle {
  currency: string;
  currency_digits: number;
  currency_prefix: string;
  currency_suffix: string;
}

/** Needs `formatToParts`, which Hermes lacks on iOS: the app takes the result from `GET /market`. */
export function moneyStyleFor(currency: string, locale: string): MoneyStyle {
  const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency, numberingSystem: 'latn' });
  const parts = formatter.formatToParts(1234567);
  const isAffix = (part: Intl.NumberFormatPart) => part.type === 'currency' || part.type === 'literal';
  const text = (some: Intl.NumberFormatPart[]) => some.map((part) => part.value).join('');
  const plain = new Intl.NumberFormat(locale, { numberingSystem: 'latn' }).formatToParts(1234567.5);
  // Only marks that can be typed back in: Cape Verde's decimal mark is a dollar sign.
  const mark = (type: string, form: RegExp) =>
    [...parts, ...plain].find((part) => part.type === type && form.test(part.value))?.value;

  return {
    currency,
    currency_digits: formatter.resolvedOptions().maximumFractionDigits ?? 2,
    currency_prefix: text(
      parts.slice(
        0,
        parts.findIndex((part) => !isAffix(part)),
      ),
    ),
    currency_suffix: text(parts.slice(parts.findLastIndex((part) => !isAffix(part)) + 1)),
    decimal_mark: mark('decimal', /[.,]/) ?? '.',
    group_mark: mark('group', /[.,'’\s]/) ?? '\u00a0',
    lakh_grouping: mark('integer', /\d/) === '12',
  };
}

/** The amount without its currency sign, as an input field holds it. */
export function formatAmount(minor: number, style: MoneyStyle): string {
  return formatScaled(minor, style.currency_digits, style);
}

export function formatMoney(minor: number, style: MoneyStyle): string {
  const sign = minor < 0 ? '−' : '';
  return sign + style.currency_prefix + formatAmount(Math.abs(minor), style) + style.currency_suffix;
}

/** A pattern for a currency's sign. One in letters may be typed with a full stop, as in "Rs.500". */
function signPattern(sign: string): string {
  const literal = sign.replace(/\.$/, '').replace(/[$()*+./?[\\\]^{|}]/g, '\\$&');
  const last = sign.slice(-1);
  return last === '.' || last.toLowerCase() !== last.toUpperCase() ? `${literal}\\.?` : literal;
}

/** Only at either end: without its sign, "12€50" would read as 1250. */
function withoutSigns(text: string, style: MoneyStyle): string {
  const own = [style.currency, style.currency_prefix, style.currency_suffix].map(plainDigits).filter(Boolean);
  const signs = `(?: ?(?:${[...own.map(signPattern), '[$£¥\u20a0-\u20c0]'].join('|')})){1,2}`;
  return text.replace(new RegExp(`^([+-]?)${signs}|${signs}$`, 'gi'), '$1');
}

/** Reads a typed amount, with or without a currency sign, as minor units. */
export function parseMoney(typed: string, style: MoneyStyle): Parsed<number> {
  // "350,-" and "350/-" are common ways to write a whole amount.
  const bare = withoutSigns(plainDigits(typed), style).replace(/(?:([.,])|\/)-{1,2} ?$/, '$1');
  if (!bare.trim()) return { ok: false, message: 'Enter an amount' };
  return parseScaled(bare, style.currency_digits, style);
}

/** `minor × times ÷ over`, rounded half up: a rate to show, never an amount to charge. */
export function moneyRate(minor: number, times: number, over: number): number {
  const divisor = BigInt(over);
  return Number((2n * BigInt(minor) * BigInt(times) + divisor) / (2n * divisor));
}
