import type { Product } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import type { Point } from '@brickbid/domain/geo';
import type { NumberStyle } from '@brickbid/domain/numbers';
import type { LocalDate } from '@brickbid/domain/time';
import type { AccessOption } from '@brickbid/domain/vocabulary';
import { mixed, object, string } from 'yup';
import { optionalText, requiredText, typedNumber } from './rules';

export type SeenTerms = Pick<Product, 'unit_price_minor' | 'stock'>;

export interface CheckoutValues {
  quantity: string;
  /** The price and stock that the client started from, or last said yes to. */
  seen: SeenTerms;
  site: Point | null;
  site_address: string;
  site_contact: string;
  access_options: AccessOption[];
  wanted_date: LocalDate;
  notes: string;
  job_reference: string;
}

export const checkoutSchema = (style: NumberStyle) =>
  object({
    quantity: typedNumber(FIELDS.quantity, style),
    seen: mixed<SeenTerms>().required(),
    site: mixed<Point>().required('Choose the site on the map, or find its town'),
    site_address: requiredText(FIELDS.address),
    site_contact: requiredText(FIELDS.site_contact),
    access_options: mixed<AccessOption[]>().required(),
    wanted_date: string().required('Choose a delivery date'),
    notes: optionalText(FIELDS.notes),
    job_reference: optionalText(FIELDS.job_reference),
  });
