import { bidDeadline, orderableDates, wantedDateProblem } from '@brickbid/domain/calendar';
import type { Product, Quote } from '@brickbid/domain/contract';
import { subtotalOf, weightKg } from '@brickbid/domain/pricing';
import { useMarket, useNow } from '@/services/market';
import { useQuote } from '@/services/quotes';
import type { CheckoutValues } from '@/validators/checkout';
import { readQuantity } from '@/validators/quantity';

/** The server's quote. While it is on its way, or out of reach, the same rules work it out here. */
export function useCheckoutQuote(product: Product, values: CheckoutValues): Quote {
  const market = useMarket();
  const now = useNow();
  const quantity = readQuantity(values.quantity, product, market).quantity ?? 0;
  const wanted = values.wanted_date || undefined;
  const { data, isPlaceholderData } = useQuote({
    product_id: product.id,
    quantity: quantity || product.min_order,
    site_lat: values.site?.lat,
    site_lng: values.site?.lng,
    wanted_date: wanted,
  });
  if (data?.quantity === quantity && !isPlaceholderData) return data;

  const { unit_price_minor, min_order, stock } = data ?? product;
  const { earliest, latest } = orderableDates(now, market.time_zone);
  const isPossible = wanted !== undefined && !wantedDateProblem(wanted, now, market);
  return {
    quantity,
    unit_price_minor,
    min_order,
    stock,
    subtotal_minor: subtotalOf(quantity, unit_price_minor),
    weight_kg: weightKg(quantity, product.weight_kg),
    earliest_date: earliest,
    latest_date: latest,
    bid_deadline: isPossible ? bidDeadline(now, wanted, market.time_zone) : null,
    truckers_nearby: data?.truckers_nearby ?? null,
    problems: [],
  };
}
