import type { BidOffer } from '@brickbid/domain/contract';
import { feeProblem, maxFeeFor } from '@brickbid/domain/pricing';
import { formatSlot, slotProblem, type Slot } from '@brickbid/domain/slots';
import { lockTrucker } from '../../accounts/truckers';
import { inserter } from '../../platform/database/inserts';
import type { BidRow } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import { badField, conflict, found } from '../../platform/refusal';
import { tell, type OrderChange } from '../lifecycle/change';
import { clashWith, obstacleToBid, readOwnBid, type Booking } from './eligibility';

type Terms = Slot & { fee_minor: number };

const insertBids = inserter('bids');

export const sameTerms = (one: Terms, other: Terms): boolean =>
  one.fee_minor === other.fee_minor && one.slot_start === other.slot_start && one.slot_end === other.slot_end;

function checkOffer({ tx, order }: OrderChange, offer: BidOffer, clash: Booking | undefined): void {
  const feeFault = feeProblem(offer.fee_minor, maxFeeFor(order.subtotal_minor), tx.market);
  if (feeFault) throw badField('fee_minor', feeFault);
  const slotFault = slotProblem(offer, order.wanted_date, tx.market);
  if (slotFault)
    throw badField(slotFault.reason === 'slot_wrong_date' ? 'slot_start' : 'slot_end', slotFault);
  if (clash) {
    const message = `That slot overlaps your job ${clash.reference} (${formatSlot(clash, tx.market)}).`;
    throw conflict({ reason: 'slot_taken', message });
  }
}

function announce({ tx, order }: OrderChange, bid: BidRow): void {
  tx.signal({ type: 'bid_new', to: order.client_id, order_id: order.id, bid_id: bid.id });
}

/** Makes the trucker's one bid on the order, edits it, or makes it again. */
export async function putBid(change: OrderChange, truckerId: string, offer: BidOffer): Promise<BidRow> {
  const { tx, order } = change;
  const [trucker, earlier, clash] = await Promise.all([
    lockTrucker(tx, truckerId),
    readOwnBid(tx.db, order.id, truckerId),
    clashWith(tx.db, truckerId, offer),
  ]);
  const obstacle = obstacleToBid(trucker, order, earlier, tx.now);
  if (obstacle) throw conflict(obstacle);
  checkOffer(change, offer, clash);

  const edited = earlier?.status === 'active' ? earlier : undefined;
  const terms = {
    ...offer,
    note: offer.note ?? null,
    status: 'active',
    created_at: edited?.created_at ?? tx.now,
  } as const;
  const bid: BidRow = {
    id: earlier?.id ?? newId(),
    order_id: order.id,
    trucker_id: truckerId,
    barred: false,
    ...terms,
  };
  if (earlier) tx.write(tx.db.updateTable('bids').set(terms).where('id', '=', bid.id));
  else insertBids(tx, [bid]);

  if (!edited) order.bid_count += 1;
  if (!edited || !sameTerms(edited, bid)) {
    tell(change, order.client_id, edited ? 'bid_changed' : 'bid_new', { amount_minor: bid.fee_minor });
  }
  announce(change, bid);
  return bid;
}

export async function withdrawBid(change: OrderChange, truckerId: string): Promise<BidRow> {
  const { tx, order } = change;
  const bid = found(await readOwnBid(tx.db, order.id, truckerId), 'bid');
  if (bid.status === 'withdrawn') return bid;
  if (bid.status !== 'active') {
    const outcome =
      bid.status === 'accepted' ? 'was accepted. To give the job up, cancel it' : 'is no longer open';
    throw conflict({ reason: 'bid_not_active', message: `This bid ${outcome}.` });
  }
  await tx.db.updateTable('bids').set({ status: 'withdrawn' }).where('id', '=', bid.id).execute();
  order.bid_count -= 1;
  announce(change, bid);
  return { ...bid, status: 'withdrawn' };
}
