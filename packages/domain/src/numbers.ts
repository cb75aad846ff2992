/** How the market writes numbers. The server works it out, since Hermes's Intl can't. */
export interface NumberStyle {
  decimal_mark: string;
  group_mark: string;
  /** 12,34,567 rather than 1,234,567. */
  lakh_grouping: boolean;
}

export type Parsed<T> = { ok: true; value: T } | { ok: false; message: string };

const refused = (message: string): Parsed<never> => ({ ok: false, message });

const GROUPED = /^[1-9]\d{0,2}(?:_\d{3})+$|^[1-9]\d?(?:_\d{2})+_\d{3}$/;
const LOCAL_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

/** Turns what any keyboard or pasted document gives into ASCII digits and marks. */
export function plainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - (LOCAL_ZEROS.findLast((zero) => zero <= code) ?? 0));
    })
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();
}

/** Where the decimal mark is in digits with points and commas, or -1 if every mark groups. */
function decimalMarkAt(text: string, decimals: number, style: NumberStyle): number {
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text[last];
  if (mark === undefined || text.indexOf(mark) !== last) return -1;
  const couldGroup = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  return couldGroup && (decimals === 0 || mark !== style.decimal_mark) ? -1 : last;
}

/** Reads typed text as a whole count of 10^-decimals, with no floating point on the way. */
export function parseScaled(typed: string, decimals: number, style: NumberStyle): Parsed<number> {
  const match = /^([+-]?)\s*([\d.,][\d.,\s'’]*)$/.exec(plainDigits(typed));
  const [, sign, text] = match ?? [];
  if (text === undefined || !/\d/.test(text)) {
    return refused(typed.trim() ? 'Use digits only, such as 1250' : 'Enter a number');
  }

  const at = decimalMarkAt(text, decimals, style);
  const whole = (at < 0 ? text : text.slice(0, at)).replace(/[.,'’]|\s+/g, '_');
  const fraction = at < 0 ? '' : text.slice(at + 1).replace(/0+$/, '');
  if ((whole.includes('_') && !GROUPED.test(whole)) || /\D/.test(fraction)) {
    return refused('The separators are unclear. Type the number without thousands separators');
  }
  if (fraction.length > decimals) {
    return refused(
      decimals === 0 ? 'Use a whole number' : `Use at most ${countOf(decimals, 'decimal place')}`,
    );
  }

  const value = Number(whole.replace(/_/g, '') + fraction.padEnd(decimals, '0'));
  if (!Number.isSafeInteger(value)) return refused('That number is too large');
  return { ok: true, value: sign === '-' && value > 0 ? -value : value };
}

/** Reads a count (no decimals) or a measure. */
export function parseNumber(typed: string, style: NumberStyle, decimals = 0): Parsed<number> {
  const scaled = parseScaled(typed, decimals, style);
  return scaled.ok ? { ok: true, value: scaled.value / 10 ** decimals } : scaled;
}

function joinParts(whole: string, fraction: string, style: NumberStyle): string {
  const groups = style.lakh_grouping ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  return whole.replace(groups, style.group_mark) + (fraction && style.decimal_mark + fraction);
}

/** Writes a whole count of 10^-decimals with all its decimals. */
export function formatScaled(value: number, decimals: number, style: NumberStyle): string {
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  const split = digits.length - decimals;
  return (value < 0 ? '-' : '') + joinParts(digits.slice(0, split), digits.slice(split), style);
}

/** Writes a count or a measure, rounded to at most `decimals` places. */
export function formatNumber(value: number, style: NumberStyle, decimals = 0): string {
  const [whole = '0', fraction = ''] = value.toFixed(decimals).split('.');
  return joinParts(whole, fraction.replace(/0+$/, ''), style);
}

/** "1 bid", "3 bids". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
