import type { Market, Product } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { formatNumber } from '@brickbid/domain/numbers';
import { subtotalOf } from '@brickbid/domain/pricing';
import { costPerM2Minor, formatStrength, weightPerM2Kg } from '@brickbid/domain/product-facts';
import { PRODUCT_TYPE_LABELS } from '@brickbid/domain/vocabulary';
import { bricksPerM2, STANDARD_JOINT_MM } from '@brickbid/domain/wall';

/** One thing to know about a product, as Product detail lists it and Compare ranks it. */
export interface Fact {
  label: string;
  text: (product: Product, market: Market) => string;
  rank?: { value: (product: Product) => number; better: Better };
}

type Better = 'lower' | 'higher';
type Format = (value: number, market: Market) => string;

const inUnit =
  (unit: string, decimals = 0): Format =>
  (value, market) =>
    `${formatNumber(value, market, decimals)} ${unit}`;

const figure = (
  label: string,
  value: (product: Product) => number,
  format: Format,
  better?: Better,
): Fact => ({
  label,
  text: (product, market) => format(value(product), market),
  rank: better && { value, better },
});

export const FACTS = {
  type: { label: 'Type', text: (product: Product) => PRODUCT_TYPE_LABELS[product.type] },
  length: figure('Length', (product) => product.length_mm, inUnit('mm')),
  width: figure('Width', (product) => product.width_mm, inUnit('mm')),
  height: figure('Height', (product) => product.height_mm, inUnit('mm')),
  strength: figure('Strength', (product) => product.strength_mpa, formatStrength, 'higher'),
  weight: figure('Weight', (product) => product.weight_kg, inUnit('kg', 3), 'lower'),
  unitPrice: figure('Price per brick', (product) => product.unit_price_minor, formatMoney, 'lower'),
  pricePer1000: figure(
    'Price per 1,000',
    (product) => subtotalOf(1000, product.unit_price_minor),
    formatMoney,
    'lower',
  ),
  costPerM2: figure('Cost per m²', costPerM2Minor, formatMoney, 'lower'),
  bricksPerM2: figure(
    'Bricks per m²',
    bricksPerM2,
    (value, market) => formatNumber(value, market, 1),
    'lower',
  ),
  weightPerM2: figure('Weight per m²', weightPerM2Kg, inUnit('kg', 1), 'lower'),
  minOrder: figure('Minimum order', (product) => product.min_order, formatNumber, 'lower'),
  stock: figure('In stock', (product) => product.stock, formatNumber, 'higher'),
} satisfies Record<string, Fact>;

export const PER_M2_BASIS = `Figures per m² are for one skin of wall with ${STANDARD_JOINT_MM}\u00a0mm joints and no waste.`;
