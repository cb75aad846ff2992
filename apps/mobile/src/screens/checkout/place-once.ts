import type { NewOrder, Order } from '@brickbid/domain/contract';
import { v4 as uuid } from 'uuid';
import { ApiError } from '@/services/api-error';
import { isOnline } from '@/services/connection';
import { postOrder } from '@/services/orders';
import { NO_DRAFT, useCheckoutDraft } from '@/stores/checkout-draft';

interface Placement {
  order: Order;
  /** The order is from an earlier try whose reply was lost; this request placed nothing. */
  isEarlier: boolean;
}

const keyIsTaken = (error: unknown) => error instanceof ApiError && error.reason === 'idempotency_key_reused';

const without = (requests: NewOrder[], request: NewOrder) =>
  requests.filter((other) => JSON.stringify(other) !== JSON.stringify(request));

/** With the key taken, repeating a request can only read: the one that took it answers with its order. */
async function orderAmong(requests: NewOrder[], key: string): Promise<Order | undefined> {
  for (const request of requests) {
    try {
      return await postOrder(request, key);
    } catch (error) {
      if (!keyIsTaken(error)) throw error;
    }
  }
}

/**
 * Places the order at most once. The key outlasts edits as well as retries and restarts, and the server
 * gives a key one order, so a lost reply followed by an edit is found out rather than ordered twice.
 */
export async function placeOnce(request: NewOrder): Promise<Placement> {
  const { key: savedKey, unanswered } = useCheckoutDraft.getState();
  const key = savedKey ?? uuid();
  const others = without(unanswered, request);
  if (isOnline()) useCheckoutDraft.setState({ key, unanswered: [...others, request] });

  try {
    const order = await postOrder(request, key);
    useCheckoutDraft.setState(NO_DRAFT);
    return { order, isEarlier: false };
  } catch (error) {
    if (keyIsTaken(error)) {
      const order = await orderAmong(others, key);
      useCheckoutDraft.setState({ key: null, unanswered: [] });
      if (order) return { order, isEarlier: true };
    } else if (error instanceof ApiError && error.refused && error.status !== 401) {
      useCheckoutDraft.setState((draft) => ({ unanswered: without(draft.unanswered, request) }));
    }
    throw error;
  }
}
