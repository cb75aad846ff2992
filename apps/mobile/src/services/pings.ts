import type { PingBatch } from '@brickbid/domain/contract';
import { MAX_PINGS_PER_BATCH } from '@brickbid/domain/fields';
import { instantAt } from '@brickbid/domain/time';
import { currentTrips, dropPings, removeTrip, type Trip } from '@/stores/trips';
import { api } from './api';
import { ApiError } from './api-error';

/** The order has left transit, or is no longer this trucker's. */
const TRIP_OVER = [404, 409];
const BAD_BATCH = 422;

/** False when the batch must wait for another try. */
async function sendBatch({ orderId, unsent }: Trip): Promise<boolean> {
  const pings = unsent.slice(0, MAX_PINGS_PER_BATCH);
  try {
    await api.post(`/orders/${orderId}/pings`, { pings, sent_at: instantAt(Date.now()) } satisfies PingBatch);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (TRIP_OVER.includes(error.status)) removeTrip(orderId);
    else if (error.status !== BAD_BATCH) return false;
  }
  dropPings(orderId, pings);
  return true;
}

async function sendAll(): Promise<void> {
  const waiting = currentTrips().find((trip) => trip.unsent.length > 0);
  if (waiting && (await sendBatch(waiting))) await sendAll();
}

let sending: Promise<void> | undefined;

/** Sends the queued pings, oldest first. Whatever can't be sent stays queued. */
export const sendPings = (): Promise<void> => (sending ??= sendAll().finally(() => (sending = undefined)));
