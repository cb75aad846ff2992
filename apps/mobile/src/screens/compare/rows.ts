import { bestOf, type WallOrder } from '@brickbid/domain/comparison';
import type { Market, Product } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { formatNumber } from '@brickbid/domain/numbers';
import { formatTonnes } from '@brickbid/domain/product-facts';
import type { Fact } from '@/components/product/facts';

export interface Cell {
  /** The product's name, since a screen reader doesn't see the heading of the column. */
  of: string;
  text: string;
  note?: string;
  best?: boolean;
  warning?: boolean;
}

export interface Row {
  label: string;
  cells: Cell[];
}

export const differs = ({ cells }: Row): boolean => cells.some(({ text }) => text !== cells[0]?.text);

export function factRow({ label, text, rank }: Fact, products: Product[], market: Market): Row {
  const best =
    rank &&
    bestOf(
      products.map((product) => (product.active ? rank.value(product) : null)),
      rank.better,
    );
  return {
    label,
    cells: products.map((product, at) => ({
      of: product.name,
      text: text(product, market),
      best: best?.[at],
    })),
  };
}

interface WallColumn {
  product: Product;
  order: WallOrder;
}

const canBuild = ({ product, order }: WallColumn) => product.active && !order.problem;

/** A product that can't be had for this wall wins nothing. */
const lowest = (columns: WallColumn[], value: (order: WallOrder) => number | null): boolean[] =>
  bestOf(
    columns.map((column) => (canBuild(column) ? value(column.order) : null)),
    'lower',
  );

function verdict({ product, order }: WallColumn, market: Market): Omit<Cell, 'of'> {
  if (!product.active) return { text: 'No', note: 'No longer on sale.', warning: true };
  if (order.problem) return { text: 'No', note: order.problem.message, warning: true };
  if (order.quantity === order.needed) return { text: 'Yes' };
  return {
    text: 'With spares',
    note: `Minimum order is ${formatNumber(order.quantity, market)}.`,
    warning: true,
  };
}

export function wallRows(columns: WallColumn[], market: Market): Row[] {
  const row = (label: string, cell: (column: WallColumn) => Omit<Cell, 'of'>, best?: boolean[]): Row => ({
    label,
    cells: columns.map((column, at) => ({ of: column.product.name, best: best?.[at], ...cell(column) })),
  });
  const basis = ({ needed, quantity }: WallOrder) =>
    quantity > needed ? `for ${formatNumber(quantity, market)}` : undefined;

  return [
    row('Bricks needed', ({ order }) => ({ text: formatNumber(order.needed, market) })),
    row('Stock and minimum allow it', (column) => verdict(column, market)),
    row(
      'Total weight',
      ({ order }) => ({ text: formatTonnes(order.weight_kg, market), note: basis(order) }),
      lowest(columns, (order) => order.weight_kg),
    ),
    row(
      'Cost before delivery',
      ({ order }) => ({
        text: order.cost_minor === null ? '–' : formatMoney(order.cost_minor, market),
        note: basis(order),
      }),
      lowest(columns, (order) => order.cost_minor),
    ),
  ];
}
