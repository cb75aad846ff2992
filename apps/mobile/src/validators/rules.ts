import type { NumberRule, TextRule } from '@brickbid/domain/fields';
import { parseMoney, type MoneyStyle } from '@brickbid/domain/money';
import { parseNumber, type NumberStyle, type Parsed } from '@brickbid/domain/numbers';
import { mixed, string, type TestContext } from 'yup';

// As a function, so that yup doesn't read `${…}` in a message as a template.
const verdict = (problem: string | undefined, context: TestContext) =>
  problem === undefined || context.createError({ message: () => problem });

/** Text taken exactly as typed, such as a password. */
export const verbatimText = (rule: TextRule) =>
  string()
    .default('')
    .test((value, context) => verdict(rule.problem(value), context));

export const requiredText = (rule: TextRule) => verbatimText(rule).trim();

/** Blank text casts to null. */
export const optionalText = (rule: TextRule) =>
  string()
    .transform((value: string | null) => value?.trim() || null)
    .nullable()
    .default(null)
    .test((value, context) => verdict(value === null ? undefined : rule.problem(value), context));

/** A NumberRule, or a rule that depends on the order, such as the highest fee. */
type AmountRule = Pick<NumberRule, 'label' | 'problem'>;

function typed(rule: AmountRule, parse: (text: string) => Parsed<number>) {
  const read = (value: unknown): Parsed<number> =>
    typeof value === 'number' ? { ok: true, value } : parse(String(value));

  return mixed<number>()
    .transform((value: unknown) => {
      if (String(value).trim() === '') return undefined;
      const parsed = read(value);
      return parsed.ok ? parsed.value : value;
    })
    .test((value, context) => {
      if (value === undefined) return true;
      const parsed = read(value);
      return verdict(parsed.ok ? rule.problem(parsed.value) : parsed.message, context);
    })
    .required(`${rule.label} is required`);
}

/** Typed text that casts to a number. With `.optional()`, blank text casts to undefined. */
export const typedNumber = (rule: AmountRule & Pick<NumberRule, 'decimals'>, style: NumberStyle) =>
  typed(rule, (text) => parseNumber(text, style, rule.decimals));

/** A typed amount that casts to minor units. */
export const typedMoney = (rule: AmountRule, style: MoneyStyle) =>
  typed(rule, (text) => parseMoney(text, style));
