import type { OrderDetail } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import { formatMoney } from '@brickbid/domain/money';
import { balanceOf } from '@brickbid/domain/order-rules';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { ButtonRow } from '@/components/button/ButtonRow';
import { FormDialog } from '@/components/form/FormDialog';
import { FormMoneyField } from '@/components/form/FormMoneyField';
import { FormTextField } from '@/components/form/FormTextField';
import { FactRow } from '@/components/list/FactRow';
import { useMarket } from '@/services/market';
import { useForceCancel, useRefund } from '@/services/operator';
import { rereadOrder } from '@/services/query-client';
import { reasonSchema, refundSchema } from '@/validators/operator';

interface InterventionProps {
  order: OrderDetail;
  open: boolean;
  onClose: () => void;
}

function ReasonField() {
  return (
    <FormTextField
      multiline
      name="reason"
      label="Reason"
      hint="The client sees it"
      limit={FIELDS.reason.max}
    />
  );
}

function ForceCancelDialog({ order, ...dialog }: InterventionProps) {
  const market = useMarket();
  const { mutateAsync: cancel } = useForceCancel(order.id);
  const stock =
    order.status === 'in_transit'
      ? 'The truck has left, so the bricks do not go back into stock.'
      : 'Any reserved bricks go back into stock.';
  return (
    <FormDialog
      {...dialog}
      danger
      title="Force cancel this order?"
      message={`${stock} This can't be undone.`}
      confirmLabel="Cancel order"
      cancelLabel="Keep order"
      schema={reasonSchema}
      initialValues={{ reason: '' }}
      onSubmit={({ reason }) => cancel({ reason, expected_refund_minor: order.cancel_refund_minor })}
    >
      <FactRow total label="Refund" value={formatMoney(order.cancel_refund_minor, market)} />
      <ReasonField />
    </FormDialog>
  );
}

function RefundDialog({ order, ...dialog }: InterventionProps) {
  const market = useMarket();
  const { mutateAsync: refund } = useRefund(order.id);
  return (
    <FormDialog
      {...dialog}
      title="Refund the client"
      message={`Up to ${formatMoney(balanceOf(order), market)} can be refunded.`}
      confirmLabel="Send refund"
      schema={refundSchema(market)}
      initialValues={{ amount_minor: '', reason: '' }}
      onSubmit={refund}
    >
      <FormMoneyField name="amount_minor" label="Amount" />
      <ReasonField />
    </FormDialog>
  );
}

export function Interventions({ order }: { order: OrderDetail }) {
  const client = useQueryClient();
  const [asking, setAsking] = useState<'cancel' | 'refund'>();
  const close = () => setAsking(undefined);

  function ask(action: typeof asking) {
    // The socket tells only an order's parties that it has moved on.
    void rereadOrder(client, order.id);
    setAsking(action);
  }

  return (
    <>
      {order.actions.length > 0 && (
        <ButtonRow>
          {order.actions.includes('cancel') && (
            <Button variant="outline" onPress={() => ask('cancel')}>
              Force cancel
            </Button>
          )}
          {order.actions.includes('refund') && (
            <Button variant="secondary" onPress={() => ask('refund')}>
              Refund
            </Button>
          )}
        </ButtonRow>
      )}
      <ForceCancelDialog order={order} open={asking === 'cancel'} onClose={close} />
      <RefundDialog order={order} open={asking === 'refund'} onClose={close} />
    </>
  );
}
