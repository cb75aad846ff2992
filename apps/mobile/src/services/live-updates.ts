import type { Notification } from '@brickbid/domain/contract';
import { TOPIC_OF_KIND } from '@brickbid/domain/notifications';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Session } from '@/stores/session';
import { keys } from './keys';
import { reread } from './query-client';
import { keepConnected, onFrame, type Frame } from './socket';

const EVERYTHING: QueryKey = [];

const aboutOrder = (id: string) => [keys.order(id), keys.orderLists];

function changedWith({ kind, order_id }: Notification): QueryKey[] {
  const topic = TOPIC_OF_KIND[kind];
  if (topic === 'messages') return [];
  return [
    ...(order_id ? aboutOrder(order_id) : [keys.orderLists]),
    ...(topic === 'account' || topic === 'reviews' ? [keys.me, keys.truckers] : []),
  ];
}

function changedBy(frame: Frame): QueryKey[] {
  switch (frame.type) {
    case 'ready':
      return [EVERYTHING];
    case 'message':
      return [keys.threads(frame.data.order_id)];
    case 'location':
      return [keys.tracking(frame.data.order_id)];
    case 'bid_new':
    case 'status_changed':
      return [...aboutOrder(frame.data.order_id), keys.deletion, keys.truckers];
    case 'notification':
      return [keys.notifications, ...changedWith(frame.data)];
  }
}

/** Keeps what is on screen up to date with the server's events. */
export function useLiveUpdates(session: Session): void {
  const client = useQueryClient();
  useEffect(() => onFrame((frame) => void reread(client, ...changedBy(frame))), [client]);
  useEffect(() => keepConnected(session), [session]);
}
