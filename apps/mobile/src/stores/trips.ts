import type { Ping } from '@brickbid/domain/contract';
import { DAY, msBetween, SECOND, type Instant } from '@brickbid/domain/time';
import { createSessionStore } from './session-store';

const PING_INTERVAL = 30 * SECOND;
const MOST_UNSENT = DAY / PING_INTERVAL;

/** A delivery whose position this device reports. */
export interface Trip {
  orderId: string;
  lastPingAt: Instant | null;
  unsent: Ping[];
}

export const useTrips = createSessionStore('trips', { trips: [] as Trip[] });

export const currentTrips = (): Trip[] => useTrips.getState().trips;

const hasTrip = (orderId: string) => currentTrips().some((trip) => trip.orderId === orderId);
const setTrips = (trips: Trip[]) => void useTrips.setState({ trips });

export function addTrip(orderId: string): void {
  if (hasTrip(orderId)) return;
  setTrips([...currentTrips(), { orderId, lastPingAt: null, unsent: [] }]);
}

export function removeTrip(orderId: string): void {
  if (hasTrip(orderId)) setTrips(currentTrips().filter((trip) => trip.orderId !== orderId));
}

function withPing(trip: Trip, ping: Ping): Trip {
  // Either way in time, so that a clock which is put back doesn't silence the truck.
  if (trip.lastPingAt && Math.abs(msBetween(trip.lastPingAt, ping.at)) < PING_INTERVAL) return trip;
  return { ...trip, lastPingAt: ping.at, unsent: [...trip.unsent, ping].slice(-MOST_UNSENT) };
}

/** Queues one position every 30 s for each trip, and says whether any was due. */
export function queuePings(positions: Ping[]): boolean {
  const before = currentTrips();
  const trips = before.map((trip) => positions.reduce(withPing, trip));
  const queued = trips.some((trip, index) => trip !== before[index]);
  if (queued) setTrips(trips);
  return queued;
}

export function dropPings(orderId: string, pings: Ping[]): void {
  const without = (trip: Trip) => ({ ...trip, unsent: trip.unsent.filter((ping) => !pings.includes(ping)) });
  setTrips(currentTrips().map((trip) => (trip.orderId === orderId ? without(trip) : trip)));
}
