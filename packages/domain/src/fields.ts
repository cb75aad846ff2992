import { plainDigits } from './numbers';
import { MAX_SUBTOTAL_MINOR } from './pricing';

/** Each input's rule, declared once. The app's forms and the server's schemas both ask `problem`. */
export interface TextRule {
  label: string;
  max: number;
  /** Judges trimmed text; an optional field is left out rather than empty. */
  problem: (value: string) => string | undefined;
}

export interface NumberRule {
  label: string;
  min: number;
  max: number;
  decimals: number;
  problem: (value: number) => string | undefined;
}

// NUL and halves of a surrogate pair can't be stored as text.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

function text(label: string, max: number, format?: (value: string) => string | undefined): TextRule {
  return {
    label,
    max,
    problem(value) {
      if (value === '') return `${label} is required`;
      if (value.length > max && (value.length > 2 * max || [...value].length > max)) {
        return `${label} can have up to ${grouped(max)} characters`;
      }
      if (UNSTORABLE.test(value)) return `${label} has a character that can't be saved`;
      return format?.(value);
    },
  };
}

const grouped = (value: number) =>
  value < 1000 ? String(value) : String(value).replace(/\B(?=(\d{3})+$)/g, ' ');

function number(label: string, min: number, max: number, unit = '', decimals = 0): NumberRule {
  return {
    label,
    min,
    max,
    decimals,
    problem(value) {
      if (!(value >= min && value <= max)) {
        return `${label} must be from ${grouped(min)} to ${grouped(max)}${unit && ` ${unit}`}`;
      }
      if (decimals === 0 && !Number.isInteger(value)) return `${label} must be a whole number`;
    },
  };
}

/** An amount in minor units. Its bounds would mean little to someone typing whole currency. */
function amount(label: string, max: number): NumberRule {
  const rule = number(label, 1, max);
  return {
    ...rule,
    problem: (value) =>
      value <= 0
        ? `${label} must be more than 0`
        : value > max
          ? `${label} is too large`
          : rule.problem(value),
  };
}

export const normaliseEmail = (typed: string): string => typed.trim().toLowerCase();

/** A phone number as a dialler takes it. */
export const diallable = (phone: string): string =>
  plainDigits(phone)
    .replace(/^\(\+/, '+')
    .replace(/(?!^)\(0\)|(?!^\+)\D/g, '');

const emailProblem = (value: string) =>
  /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/.test(value)
    ? undefined
    : 'Enter an email like name@example.com';

const phoneProblem = (value: string) =>
  /^\(?\+?[\d\s()./-]+$/.test(plainDigits(value)) && /^\+?\d{6,17}$/.test(diallable(value))
    ? undefined
    : 'Enter a phone number of 6 to 17 digits, like +44 7700 900123';

const passwordProblem = (value: string) =>
  [...value].length < 8 ? 'Password needs at least 8 characters' : undefined;

export const MAX_QUANTITY = 1_000_000_000;
export const MAX_PRODUCT_PICTURES = 8;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PINGS_PER_BATCH = 500;

export const FIELDS = {
  email: text('Email', 254, emailProblem),
  /** Not trimmed. */
  password: text('Password', 128, passwordProblem),
  code: text('Code', 100),
  name: text('Name', 100),
  phone: text('Phone', 40, phoneProblem),
  company: text('Company', 100),
  vehicle_type: text('Vehicle type', 60),
  capacity_bricks: number('Capacity', 1, 1_000_000, 'bricks'),
  plate: text('Plate', 30),
  radius_km: number('Radius', 5, 150, 'km'),
  lat: number('Latitude', -90, 90, '', 6),
  lng: number('Longitude', -180, 180, '', 6),

  product_name: text('Name', 120),
  description: text('Description', 1000),
  length_mm: number('Length', 1, 5000, 'mm'),
  width_mm: number('Width', 1, 5000, 'mm'),
  height_mm: number('Height', 1, 5000, 'mm'),
  strength_mpa: number('Strength', 0.1, 1000, 'MPa', 2),
  weight_kg: number('Weight', 0.001, 5000, 'kg', 3),
  unit_price_minor: amount('Unit price', MAX_SUBTOTAL_MINOR),
  min_order: number('Minimum order', 1, MAX_QUANTITY),
  stock: number('Stock', 0, MAX_QUANTITY),

  wall_side: number('Size', 0.001, 10_000, '', 3),
  wall_area: number('Area', 0.001, 1_000_000, '', 3),
  skins: number('Skins', 1, 2),
  joint_mm: number('Joint', 0, 50, 'mm', 1),
  waste_percent: number('Waste', 0, 100, '%', 1),

  quantity: number('Quantity', 1, MAX_QUANTITY),
  address: text('Address', 300),
  site_contact: text('Site contact', 200),
  notes: text('Notes', 2000),
  job_reference: text('Job reference', 60),
  bid_note: text('Note', 500),
  refund_minor: amount('Refund', Number.MAX_SAFE_INTEGER),
  reason: text('Reason', 500),
  stars: number('Stars', 1, 5),
  review_text: text('Review', 500),
  message: text('Message', 2000),
  dispute_text: text('Description', 2000),
  dispute_note: text('Note', 2000),
} satisfies Record<string, TextRule | NumberRule>;
