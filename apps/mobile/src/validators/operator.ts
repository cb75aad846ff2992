import { FIELDS } from '@brickbid/domain/fields';
import type { Point } from '@brickbid/domain/geo';
import type { MoneyStyle } from '@brickbid/domain/money';
import { mixed, object, string } from 'yup';
import { optionalText, requiredText, typedMoney } from './rules';

export const reasonSchema = object({ reason: requiredText(FIELDS.reason) });

export const resetRequestSchema = object({ email: requiredText(FIELDS.email) });

export const refundSchema = (style: MoneyStyle) =>
  reasonSchema.shape({ amount_minor: typedMoney(FIELDS.refund_minor, style) });

export const closingSchema = (style: MoneyStyle) =>
  object({
    note: requiredText(FIELDS.dispute_note),
    refund_minor: typedMoney(FIELDS.refund_minor, style).optional(),
  });

/** The yard may be left out, but it needs both its address and its point. */
export const marketSchema = object({
  currency: string().required('Choose the currency that prices are in'),
  time_zone: string().required('Choose a time zone'),
  locale: string().trim().required('Enter a language and region, such as en-GB'),
  address: optionalText(FIELDS.address).test(
    'with-point',
    "Enter the yard's address",
    (address, { parent }) => address !== null || !(parent as { point: unknown }).point,
  ),
  point: mixed<Point>()
    .nullable()
    .test(
      'with-address',
      'Choose the yard on the map, or find its town',
      (point, { parent }) => Boolean(point) || !(parent as { address: unknown }).address,
    ),
});
