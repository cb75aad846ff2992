import type { NewOrder } from '@brickbid/domain/contract';
import type { CheckoutValues } from '@/validators/checkout';
import { createSessionStore } from './session-store';

interface CheckoutDraft {
  /** What the checkout was opened with. Opened the same way again, it carries on where it was. */
  origin: string | null;
  values: CheckoutValues | null;
  /** The Idempotency-Key of the order being placed. */
  key: string | null;
  /** Requests sent under the key that got no answer. One of them may have become an order. */
  unanswered: NewOrder[];
}

export const NO_DRAFT: CheckoutDraft = { origin: null, values: null, key: null, unanswered: [] };

export const useCheckoutDraft = createSessionStore('checkout-draft', NO_DRAFT);
