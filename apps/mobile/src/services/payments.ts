import type { NewPayment, Payment } from '@brickbid/domain/contract';
import { PAYMENT_TIMEOUT } from '@brickbid/domain/lifecycle';
import { SECOND } from '@brickbid/domain/time';
import { v4 as uuid } from 'uuid';
import { api } from './api';
import { ApiError } from './api-error';
import { isOnline } from './connection';
import { useOrderMutation } from './orders';

/** `unknown`: no answer came, so the payment may have gone either way. */
type PaymentOutcome = 'paid' | 'failed' | 'unknown';

const ASK_EVERY = SECOND;
const MOST_ASKS = PAYMENT_TIMEOUT / ASK_EVERY + 3;
const MOST_SILENCES = 3;

/** One attempt. Asking again under its key only reads how it stands, so it can't charge twice. */
async function pay(orderId: string, request: NewPayment): Promise<PaymentOutcome> {
  const headers = { 'Idempotency-Key': uuid() };
  const couldSend = isOnline();

  for (let asks = 0, silences = 0; asks < MOST_ASKS && silences < MOST_SILENCES; asks += 1) {
    if (asks > 0) await new Promise((resolve) => setTimeout(resolve, ASK_EVERY));
    try {
      const { status } = await api.post<Payment>(`/orders/${orderId}/payments`, request, { headers });
      if (status !== 'pending') return status === 'success' ? 'paid' : 'failed';
    } catch (error) {
      if (!couldSend || !(error instanceof ApiError) || error.refused) throw error;
      silences += 1;
    }
  }
  return 'unknown';
}

export const usePay = (orderId: string) =>
  useOrderMutation(orderId, (request: NewPayment) => pay(orderId, request));
