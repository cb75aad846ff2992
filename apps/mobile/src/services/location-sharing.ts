import type { OrderStatus } from '@brickbid/domain/lifecycle';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import {
  askToLocate,
  askToLocateInBackground,
  createWatch,
  mayLocate,
  openSettingsIfBlocked,
} from '@/device/location';
import { addTrip, currentTrips, queuePings, removeTrip, useTrips } from '@/stores/trips';
import { sendPings } from './pings';
import { onSocketEvent } from './socket';
import { restoreSession } from './tokens';

export type Sharing = 'starting' | 'on' | 'not_allowed' | 'no_position';

export const useSharing = create<Sharing>(() => 'starting');

const AFTER_TRANSIT: OrderStatus[] = ['delivered', 'completed', 'cancelled'];

const watch = createWatch({
  async onPositions(positions) {
    await restoreSession();
    useSharing.setState('on');
    if (queuePings(positions)) await sendPings();
    if (currentTrips().length === 0) await followTrips();
  },
  async onFailure() {
    useSharing.setState((await mayLocate()) ? 'no_position' : 'not_allowed');
  },
});

async function startOrStop(): Promise<void> {
  const wanted = currentTrips().length > 0;
  if (wanted && (await mayLocate())) {
    if (useSharing.getState() === 'not_allowed') useSharing.setState('starting');
    return watch.start();
  }
  useSharing.setState(wanted ? 'not_allowed' : 'starting');
  return watch.stop();
}

let lastChange = Promise.resolve();

/** Watches the position while there is a trip and permission, and never asks for that. One change at a time. */
const followTrips = (): Promise<void> =>
  (lastChange = lastChange.then(startOrStop).catch(() => useSharing.setState('no_position')));

// Signing out empties the trips too.
useTrips.subscribe(({ trips }, before) => {
  if (trips.length < before.trips.length) void followTrips();
});

/** Shares the position for an order in transit, if that is already allowed. */
export function resumeSharing(orderId: string): Promise<void> {
  addTrip(orderId);
  return followTrips();
}

/** The one place that asks for permission: on Depart, or on the trucker's word after it. */
export async function beginSharing(orderId: string): Promise<void> {
  addTrip(orderId);
  await askToLocate();
  // Before the second question, which leaves the app: Android starts the service only from the foreground.
  await followTrips();
  if (await mayLocate()) await askToLocateInBackground();
}

export async function retrySharing(orderId: string): Promise<void> {
  await openSettingsIfBlocked();
  await beginSharing(orderId);
}

function catchUp(): void {
  if (currentTrips().length === 0) return;
  void followTrips();
  void sendPings();
}

/** Carries on with the trips after a relaunch, a reconnection or a visit to the phone's settings. */
export function useLocationSharing(): void {
  useEffect(() => {
    catchUp();
    const returning = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    return () => returning.remove();
  }, []);
  useEffect(() => onSocketEvent('ready', () => void sendPings()), []);
  useEffect(
    () =>
      onSocketEvent('status_changed', ({ order_id, status }) => {
        if (AFTER_TRANSIT.includes(status)) removeTrip(order_id);
      }),
    [],
  );
}
