import { bidDeadline, orderableDates, wantedDateProblem } from '@brickbid/domain/calendar';
import type { Quote, QuoteRequest } from '@brickbid/domain/contract';
import { knownSite } from '@brickbid/domain/geo';
import { quantityProblem, subtotalOf, weightKg } from '@brickbid/domain/pricing';
import { estimateWall } from '@brickbid/domain/wall';
import { anyTruckerServes } from '../accounts/truckers';
import { readProduct } from '../catalogue/products';
import type { ProductRow } from '../platform/database/tables';
import type { Scope } from '../platform/platform';
import { badField } from '../platform/refusal';

export const NOT_ON_SALE = { reason: 'product_inactive', message: 'This product is no longer on sale.' };

function quantityAskedFor({ quantity, wall }: QuoteRequest, product: ProductRow): number {
  if (quantity !== undefined && !wall) return quantity;
  if (quantity !== undefined || !wall) {
    throw badField('quantity', { reason: 'invalid_input', message: 'Give either a quantity or a wall.' });
  }
  return estimateWall(product, { ...wall, unit: 'm', walls: [{ area: wall.area_m2 }], openings: [] })
    .quantity;
}

export async function quote({ db, now, market }: Scope, request: QuoteRequest): Promise<Quote> {
  const { wanted_date: wanted, site_lat = null, site_lng = null } = request;
  const site = knownSite({ site_lat, site_lng });
  const [product, truckers_nearby] = await Promise.all([
    readProduct(db, request.product_id),
    site && anyTruckerServes(db, site),
  ]);
  const quantity = quantityAskedFor(request, product);
  const quantityFault = quantityProblem(quantity, product, market);
  if (quantityFault?.reason === 'order_too_large') throw badField('quantity', quantityFault);

  const dateFault = wanted === undefined ? undefined : wantedDateProblem(wanted, now, market);
  const dates = orderableDates(now, market.time_zone);

  return {
    quantity,
    unit_price_minor: product.unit_price_minor,
    subtotal_minor: subtotalOf(quantity, product.unit_price_minor),
    weight_kg: weightKg(quantity, product.weight_kg),
    min_order: product.min_order,
    stock: product.stock,
    earliest_date: dates.earliest,
    latest_date: dates.latest,
    bid_deadline: wanted && !dateFault ? bidDeadline(now, wanted, market.time_zone) : null,
    truckers_nearby,
    problems: [product.active ? undefined : NOT_ON_SALE, quantityFault, dateFault].filter((fault) => !!fault),
  };
}
