import { z } from 'zod';
import { FIELDS, MAX_PRODUCT_PICTURES, MAX_QUANTITY } from '../fields';
import { PRODUCT_TYPES } from '../vocabulary';
import {
  id,
  instant,
  lat,
  lng,
  localDate,
  number,
  optionalText,
  PageQuery,
  searchText,
  text,
} from './common';

const specification = {
  name: text(FIELDS.product_name),
  type: z.enum(PRODUCT_TYPES),
  length_mm: number(FIELDS.length_mm),
  width_mm: number(FIELDS.width_mm),
  height_mm: number(FIELDS.height_mm),
  strength_mpa: number(FIELDS.strength_mpa),
  weight_kg: number(FIELDS.weight_kg),
};

const terms = {
  unit_price_minor: number(FIELDS.unit_price_minor),
  min_order: number(FIELDS.min_order),
  stock: number(FIELDS.stock),
};

export const Product = z.object({
  id,
  ...specification,
  description: z.string().nullable(),
  ...terms,
  currency: z.string(),
  image_urls: z.array(z.string()),
  active: z.boolean(),
});
export type Product = z.infer<typeof Product>;

/** The product as it was when ordered. */
export const OrderedProduct = z.object({ ...specification, image_url: z.string().nullable() });
export type OrderedProduct = z.infer<typeof OrderedProduct>;

export const NewProduct = z.object({
  ...specification,
  description: optionalText(FIELDS.description),
  ...terms,
  currency: z.string().trim().toUpperCase().max(10).optional(),
  /** Each is a `url` from `POST /photos`. */
  image_urls: z.array(z.string().max(200)).max(MAX_PRODUCT_PICTURES).optional(),
  active: z.boolean().optional(),
});
export type NewProduct = z.input<typeof NewProduct>;

export const ProductChanges = NewProduct.partial().extend({
  stock: z.never('Stock changes by a difference: post a delta to the stock route').optional(),
});
export type ProductChanges = z.input<typeof ProductChanges>;

export const StockChange = z.object({ delta: z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY) });

const price = z.coerce.number().int().min(0).optional();

export const ProductQuery = PageQuery.extend({
  type: z.enum(PRODUCT_TYPES).optional(),
  min_price_minor: price,
  max_price_minor: price,
});

export const OperatorProductQuery = PageQuery.extend({ q: searchText });

export const Photo = z.object({ id, url: z.string() });
export type Photo = z.infer<typeof Photo>;

export const QuoteRequest = z.object({
  product_id: id,
  quantity: number(FIELDS.quantity).optional(),
  wall: z
    .object({
      area_m2: number(FIELDS.wall_area),
      skins: number(FIELDS.skins),
      joint_mm: number(FIELDS.joint_mm),
      waste_percent: number(FIELDS.waste_percent),
    })
    .optional(),
  site_lat: lat.optional(),
  site_lng: lng.optional(),
  wanted_date: localDate.optional(),
});
export type QuoteRequest = z.input<typeof QuoteRequest>;

export const Quote = z.object({
  quantity: z.int(),
  unit_price_minor: z.int(),
  subtotal_minor: z.int(),
  weight_kg: z.number(),
  min_order: z.int(),
  stock: z.int(),
  earliest_date: localDate,
  latest_date: localDate,
  /** Null without a possible `wanted_date`. */
  bid_deadline: instant.nullable(),
  /** Null without a site. */
  truckers_nearby: z.boolean().nullable(),
  problems: z.array(z.object({ reason: z.string(), message: z.string() })),
});
export type Quote = z.infer<typeof Quote>;
