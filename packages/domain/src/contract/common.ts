import { z } from 'zod';
import { FIELDS, type NumberRule, type TextRule } from '../fields';

function obeying<T>(problem: (value: T) => string | undefined) {
  return (payload: z.core.ParsePayload<T>) => {
    const message = problem(payload.value);
    if (message) payload.issues.push({ code: 'custom', message, input: payload.value });
  };
}

const described = (rule: TextRule) => ({ minLength: 1, maxLength: rule.max });

export const verbatim = (rule: TextRule) => z.string().check(obeying(rule.problem)).meta(described(rule));

export const text = (rule: TextRule) => z.string().trim().check(obeying(rule.problem)).meta(described(rule));

/** Blank means none. */
export const optionalText = (rule: TextRule) =>
  z
    .string()
    .trim()
    .check(obeying((value) => (value === '' ? undefined : rule.problem(value))))
    .meta({ maxLength: rule.max })
    .transform((value) => value || null)
    .nullish();

export const number = (rule: NumberRule) =>
  z
    .number()
    .check(obeying(rule.problem))
    .meta({ type: rule.decimals === 0 ? 'integer' : 'number', minimum: rule.min, maximum: rule.max });

export const id = z.guid().toLowerCase();
export const lat = number(FIELDS.lat);
export const lng = number(FIELDS.lng);
export const localDate = z.iso.date();
export const instant = z.iso.datetime();

/** Takes any offset and gives the one stored form. */
export const instantInput = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString())
  .refine((value) => /^[1-8]\d{3}-/.test(value), 'The year must be from 1000 to 8999');

export const IdParams = z.object({ id });
export const UserParams = z.object({ user_id: id });
export const Done = z.object({ ok: z.literal(true) });

export const PageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(20),
  cursor: z.string().max(300).optional(),
});
export type PageQuery = z.output<typeof PageQuery>;

export const searchText = optionalText({ ...FIELDS.address, label: 'Search' });

export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable() });

export interface Page<T> {
  items: T[];
  next_cursor: string | null;
}

export const IdempotencyHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^[\x20-\x7e]{1,200}$/, 'Idempotency-Key must be 1 to 200 ASCII characters')
    .optional(),
});

export const Refusal = z.object({
  reason: z.string(),
  message: z.string(),
  /** Messages by field; a nested field is named by its path, as `trucker.plate`. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The present value of whatever changed, such as `stock` or `fee_minor`. */
  details: z.record(z.string(), z.union([z.number(), z.string()])).optional(),
});
export type Refusal = z.infer<typeof Refusal>;
