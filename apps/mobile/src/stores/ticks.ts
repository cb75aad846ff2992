import type { Product } from '@brickbid/domain/contract';
import { createSessionStore } from './session-store';

/** A product chosen for comparing, with the price it had then. */
export type Tick = Pick<Product, 'id' | 'name' | 'unit_price_minor'>;

export const useTicks = createSessionStore('ticks', { ticks: [] as Tick[] });

export function setTicks(products: Tick[]): void {
  useTicks.setState({
    ticks: products.map(({ id, name, unit_price_minor }) => ({ id, name, unit_price_minor })),
  });
}
