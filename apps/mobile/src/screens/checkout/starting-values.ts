import { orderableDates } from '@brickbid/domain/calendar';
import type { Market, Order, Product, User } from '@brickbid/domain/contract';
import { knownSite } from '@brickbid/domain/geo';
import { formatNumber, parseNumber } from '@brickbid/domain/numbers';
import type { Instant } from '@brickbid/domain/time';
import type { CheckoutValues } from '@/validators/checkout';

interface Opening {
  product: Product;
  /** From the address, so it may be anything. */
  quantity: string | undefined;
  /** The order being placed again. */
  earlier: Order | undefined;
  /** A draft begun with another brick or quantity, whose site and date still hold. */
  draft: CheckoutValues | null;
  me: User;
  market: Market;
  now: Instant;
}

function repeatOf(order: Order, market: Market, now: Instant) {
  const { earliest } = orderableDates(now, market.time_zone);
  return {
    site: knownSite(order),
    site_address: order.site_address ?? '',
    site_contact: order.site_contact ?? '',
    access_options: order.access_options,
    wanted_date: order.wanted_date < earliest ? earliest : order.wanted_date,
    notes: order.notes ?? '',
    job_reference: order.job_reference ?? '',
  };
}

export function startingValues({
  product,
  quantity,
  earlier,
  draft,
  me,
  market,
  now,
}: Opening): CheckoutValues {
  const asked = parseNumber(quantity ?? '', market);
  return {
    site: null,
    site_address: '',
    site_contact: [me.name, me.phone].filter(Boolean).join(', '),
    access_options: [],
    wanted_date: '',
    notes: '',
    job_reference: '',
    ...(earlier ? repeatOf(earlier, market, now) : draft),
    quantity: formatNumber(asked.ok ? asked.value : product.min_order, market),
    seen: { unit_price_minor: (earlier ?? product).unit_price_minor, stock: product.stock },
  };
}
