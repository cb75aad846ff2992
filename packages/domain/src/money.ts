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
  const mark = (type: string) => [...parts, ...plain].find((part) => part.type === type)?.value;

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
    decimal_mark: mark('decimal') ?? '.',
    group_mark: mark('group') ?? '',
    lakh_grouping: mark('integer') === '12',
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

/** Reads a typed amount, with or without a currency sign, as minor units. */
export function parseMoney(typed: string, style: MoneyStyle): Parsed<number> {
  const bare = [style.currency, style.currency_prefix, style.currency_suffix]
    .map((affix) => plainDigits(affix).toUpperCase())
    .reduce((text, affix) => text.replace(affix, ''), plainDigits(typed).toUpperCase())
    .replace(/[$£¥\u20a0-\u20c0]/, '');
  if (!bare.trim()) return { ok: false, message: 'Enter an amount' };
  return parseScaled(bare, style.currency_digits, style);
}

/** `minor × times ÷ over`, rounded half up: a rate to show, never an amount to charge. */
export function moneyRate(minor: number, times: number, over: number): number {
  const divisor = BigInt(over);
  return Number((2n * BigInt(minor) * BigInt(times) + divisor) / (2n * divisor));
}
