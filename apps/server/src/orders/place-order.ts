import { orderableDates, wantedDateProblem } from '@brickbid/domain/calendar';
import type { NewOrder, OrderedProduct } from '@brickbid/domain/contract';
import { siteOf } from '@brickbid/domain/geo';
import { formatMoney } from '@brickbid/domain/money';
import { quantityProblem, subtotalOf } from '@brickbid/domain/pricing';
import type { z } from 'zod';
import { truckersServing } from '../accounts/truckers';
import { lockUser, refuseIfLeaving } from '../accounts/users';
import { readProduct } from '../catalogue/products';
import { shortOfStock } from '../catalogue/stock';
import { notify } from '../notifications/notify';
import { nearestTown } from '../places/towns';
import { inserter } from '../platform/database/inserts';
import { prepared, type Placeholders } from '../platform/database/prepared';
import type { OrderRow, ProductRow } from '../platform/database/tables';
import { earlierRecord, type RequestMark } from '../platform/idempotency';
import { newId, readableCode } from '../platform/ids';
import type { Platform, Scope } from '../platform/platform';
import { badField, conflict } from '../platform/refusal';
import { biddingWindow, jobAlerts } from './lifecycle/bidding';
import { insertEvents, wakeTime } from './lifecycle/change-order';
import { NOT_ON_SALE } from './quotes';

type OrderRequest = z.output<typeof NewOrder>;

function checkRequest(scope: Scope, request: OrderRequest, product: ProductRow): void {
  const { now, market } = scope;
  const { unit_price_minor } = product;
  if (!product.active) throw conflict(NOT_ON_SALE);
  if (request.unit_price_minor !== unit_price_minor) {
    const message = `The price has changed to ${formatMoney(unit_price_minor, market)} each.`;
    throw conflict({ reason: 'price_changed', message }, { unit_price_minor });
  }

  const quantityFault = quantityProblem(request.quantity, product, market);
  if (quantityFault?.reason === 'insufficient_stock') throw shortOfStock(scope, product.stock);
  if (quantityFault) throw badField('quantity', quantityFault);

  const dateFault = wantedDateProblem(request.wanted_date, now, market);
  if (dateFault) {
    throw badField('wanted_date', dateFault, {
      earliest_date: orderableDates(now, market.time_zone).earliest,
    });
  }
}

function snapshotOf(product: ProductRow): OrderedProduct {
  const { name, type, length_mm, width_mm, height_mm, strength_mpa, weight_kg } = product;
  return {
    name,
    type,
    length_mm,
    width_mm,
    height_mm,
    strength_mpa,
    weight_kg,
    image_url: product.image_urls[0] ?? null,
  };
}

const orderWithKey = prepared((db, { clientId, key }: Placeholders<{ clientId: string; key: string }>) =>
  db.selectFrom('orders').selectAll().where('client_id', '=', clientId).where('idempotency_key', '=', key),
);

const insertOrders = inserter('orders');

const NOTHING_YET = {
  status: 'awaiting_bids',
  delivery_fee_minor: null,
  charged_minor: 0,
  refunded_minor: 0,
  owed_to_trucker_minor: 0,
  bricks_paid: false,
  stock_held: false,
  pending_payment_id: null,
  bid_count: 0,
  accepted_bid_id: null,
  trucker_id: null,
  slot_start: null,
  slot_end: null,
  pay_by: null,
  wake_at: null,
  arrived_at: null,
  delivered_at: null,
  closed_at: null,
  proof_photo_id: null,
  reviewed: false,
  cancel_reason: null,
} as const;

export async function placeOrder(
  platform: Platform,
  clientId: string,
  request: OrderRequest,
  mark: RequestMark,
): Promise<OrderRow> {
  const town = await nearestTown(siteOf(request));

  return platform.transact(async (tx) => {
    // The lock also makes a repeat wait for the first request, and then find its order.
    const [client, earlier, product, truckerIds] = await Promise.all([
      lockUser(tx, clientId),
      earlierRecord(mark, (key) => orderWithKey(tx.db, { clientId, key }).executeTakeFirst()),
      readProduct(tx.db, request.product_id),
      truckersServing(tx.db, siteOf(request)),
    ]);
    if (earlier) return earlier;

    refuseIfLeaving(client);
    checkRequest(tx, request, product);

    const order: OrderRow = {
      ...NOTHING_YET,
      ...request,
      ...mark,
      ...biddingWindow(tx, request.wanted_date),
      id: newId(),
      reference: readableCode(2),
      client_id: clientId,
      product: snapshotOf(product),
      subtotal_minor: subtotalOf(request.quantity, product.unit_price_minor),
      yard: tx.market.yard,
      site_town: town,
      access_options: [...new Set(request.access_options)],
      notes: request.notes ?? null,
      job_reference: request.job_reference ?? null,
      created_at: tx.now,
    };
    order.wake_at = wakeTime(order);

    const placed = { order_id: order.id, from_status: null, to_status: order.status, actor_id: clientId };
    insertOrders(tx, [order]);
    insertEvents(tx, [{ id: newId(), ...placed, at: tx.now }]);
    tx.signal({ type: 'status_changed', to: clientId, order_id: order.id, status: order.status });
    notify(tx, jobAlerts(order, truckerIds));
    return order;
  });
}
