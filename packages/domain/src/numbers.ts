/** How the market writes numbers. The server works it out, since Hermes's Intl can't. */
export interface NumberStyle {
  decimal_mark: string;
  group_mark: string;
  /** 12,34,567 rather than 1,234,567. */
  lakh_grouping: boolean;
}

export type Parsed<T> = { ok: true; value: T } | { ok: false; message: string };

const refused = (message: string): Parsed<never> => ({ ok: false, message });

/** Bare digits, thousands or lakhs, with the same separator throughout. */
const WHOLE_PART = /^\d*$|^[1-9]\d{0,2}(\D)\d{3}(?:\1\d{3})*$|^[1-9]\d?(\D)(?:\d{2}\2)+\d{3}$/;
/** Arabic, Persian, the scripts of India, Thai, Lao, Tibetan, Burmese and Khmer. */
const LOCAL_ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040,
  0x17e0,
];
/** Far more than any number needs, and few enough that no pattern can be slow on them. */
const MAX_NUMBER_LENGTH = 100;

function asciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = LOCAL_ZEROS.find((each) => code >= each && code <= each + 9);
  return zero === undefined ? character : String(code - zero);
}

/** Turns what any keyboard or pasted document gives into ASCII digits and marks. */
export function plainDigits(text: string): string {
  // The caret stops 10² from being normalised to 102.
  return text
    .replace(/[²³¹\u2070-\u2089]/g, '^$&')
    .normalize('NFKC')
    .replace(/[\u0660-\u17e9]/g, asciiDigit)
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[\u060c\u3001]/g, ',')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\u066c]+/g, ' ')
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
  const plain = plainDigits(typed);
  if (plain.length > MAX_NUMBER_LENGTH) return refused('That is too long for a number');
  const [, sign, text] = /^([+-]?) ?([\d.,][\d., '’]*)$/.exec(plain) ?? [];
  if (text === undefined || !/\d/.test(text)) {
    return refused(plain ? 'Use digits only, such as 1250' : 'Enter a number');
  }

  const at = decimalMarkAt(text, decimals, style);
  const whole = at < 0 ? text : text.slice(0, at);
  const fraction = at < 0 ? '' : text.slice(at + 1).replace(/0+$/, '');
  if (!WHOLE_PART.test(whole) || /\D/.test(fraction)) {
    return refused('The separators are unclear. Type the number without thousands separators');
  }
  if (fraction.length > decimals) {
    return refused(
      decimals === 0 ? 'Use a whole number' : `Use at most ${countOf(decimals, 'decimal place')}`,
    );
  }

  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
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
  const [whole = '0', fraction = ''] = value
    .toFixed(decimals)
    .replace(/^-(?=[0.]+$)/, '')
    .split('.');
  return joinParts(whole, fraction.replace(/0+$/, ''), style);
}

/** "1 bid", "3 bids". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
