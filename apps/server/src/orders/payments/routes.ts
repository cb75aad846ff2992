import { IdempotencyHeaders, IdParams, NewPayment, NewRefund, Payment } from '@brickbid/domain/contract';
import { forRoles, type Routes } from '../../platform/http/api';
import { markOf } from '../../platform/idempotency';
import { changeOrder } from '../lifecycle/change-order';
import { pay } from './charges';
import { earlierPayment, readPayment } from './records';
import { promiseRefund, sendRefund } from './refunds';
import { toPayment } from './views';

export const paymentRoutes: Routes = (api, platform) => {
  api.post(
    '/orders/:id/payments',
    {
      config: forRoles('client'),
      schema: {
        summary: 'Pay what is due. A decline is a payment with the status "failed"',
        params: IdParams,
        headers: IdempotencyHeaders,
        body: NewPayment,
        response: { 201: Payment },
      },
    },
    async ({ caller, params, headers, body }, reply) =>
      reply.code(201).send(toPayment(await pay(platform, caller, params.id, body, markOf(headers, body)))),
  );

  api.post(
    '/operator/orders/:id/refunds',
    {
      config: forRoles('operator'),
      schema: {
        summary: 'Refund part or all of a paid order',
        params: IdParams,
        headers: IdempotencyHeaders.required(),
        body: NewRefund,
        response: { 201: Payment },
      },
    },
    async ({ caller, params, headers, body }, reply) => {
      const mark = markOf(headers, body);
      const { refund, isRepeat } = await changeOrder(platform, params.id, async (change) => {
        const earlier = await earlierPayment(change, 'refund', mark);
        const details = { ...body, ...mark, cause: 'operator', author_id: caller.id } as const;
        return { refund: earlier ?? (await promiseRefund(change, details)), isRepeat: earlier !== undefined };
      });
      if (isRepeat && refund.status === 'pending') await sendRefund(platform, refund);
      return reply.code(201).send(toPayment(await readPayment(platform.db, refund.id)));
    },
  );
};
