import type { Product } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import { formatAmount, type MoneyStyle } from '@brickbid/domain/money';
import { formatNumber, type NumberStyle } from '@brickbid/domain/numbers';
import { PRODUCT_TYPES } from '@brickbid/domain/vocabulary';
import { array, object, string } from 'yup';
import { optionalText, requiredText, typedMoney, typedNumber } from './rules';

export const productSchema = (style: MoneyStyle) =>
  object({
    name: requiredText(FIELDS.product_name),
    type: string().required('Choose a type').oneOf(PRODUCT_TYPES, 'Choose a type'),
    description: optionalText(FIELDS.description),
    length_mm: typedNumber(FIELDS.length_mm, style),
    width_mm: typedNumber(FIELDS.width_mm, style),
    height_mm: typedNumber(FIELDS.height_mm, style),
    strength_mpa: typedNumber(FIELDS.strength_mpa, style),
    weight_kg: typedNumber(FIELDS.weight_kg, style),
    unit_price_minor: typedMoney(FIELDS.unit_price_minor, style),
    min_order: typedNumber(FIELDS.min_order, style),
    /** Paths on the server, and the addresses of pictures that are still on the device. */
    image_urls: array(string().required()).required(),
  });

export const newProductSchema = (style: MoneyStyle) =>
  productSchema(style).shape({ stock: typedNumber(FIELDS.stock, style) });

export function productValues(product: Product | undefined, style: MoneyStyle) {
  const typed = (
    field: 'length_mm' | 'width_mm' | 'height_mm' | 'strength_mpa' | 'weight_kg' | 'min_order',
  ) => (product ? formatNumber(product[field], style, FIELDS[field].decimals) : '');
  return {
    name: product?.name ?? '',
    type: product?.type ?? '',
    description: product?.description ?? '',
    length_mm: typed('length_mm'),
    width_mm: typed('width_mm'),
    height_mm: typed('height_mm'),
    strength_mpa: typed('strength_mpa'),
    weight_kg: typed('weight_kg'),
    unit_price_minor: product ? formatAmount(product.unit_price_minor, style) : '',
    min_order: typed('min_order'),
    image_urls: product?.image_urls ?? [],
  };
}

/** Only what was edited is saved, so that an open form can't undo a colleague's change. */
export function changedFields<Values extends Partial<Product>>(
  values: Values,
  before: Product,
): Partial<Values> {
  const changed = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Product]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

export const stockChangeSchema = (style: NumberStyle) =>
  object({
    direction: string().required().oneOf(['add', 'remove']),
    amount: typedNumber(FIELDS.quantity, style),
  });
