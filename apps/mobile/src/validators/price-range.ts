import type { MoneyStyle } from '@brickbid/domain/money';
import { object } from 'yup';
import { typedMoney } from './rules';

export function priceRangeSchema(style: MoneyStyle) {
  const bound = (label: string) =>
    typedMoney(
      { label, problem: (minor) => (minor < 0 ? `${label} can't be under 0` : undefined) },
      style,
    ).optional();

  return object({
    min: bound('Lowest price'),
    max: bound('Highest price').test('order', 'The highest price is under the lowest', (max, { parent }) => {
      const { min } = parent as { min: unknown };
      return typeof min !== 'number' || typeof max !== 'number' || min <= max;
    }),
  });
}
