import { formatDateTime } from '@brickbid/domain/calendar';
import type { OrderDetail } from '@brickbid/domain/contract';
import { TIME_TO_CONFIRM_RECEIPT } from '@brickbid/domain/lifecycle';
import { after, HOUR, type Instant } from '@brickbid/domain/time';
import { Button } from '@/components/button/Button';
import { Section } from '@/components/card/Section';
import { Notice } from '@/components/feedback/Notice';
import { IconRow } from '@/components/list/IconRow';
import { Muted } from '@/components/text/Text';
import { useStep } from '@/services/delivery';
import { useMarket } from '@/services/market';
import { ProofPhoto } from './ProofPhoto';

function ConfirmReceipt({ orderId, deliveredAt }: { orderId: string; deliveredAt: Instant }) {
  const step = useStep(orderId);
  const completesAt = formatDateTime(after(deliveredAt, TIME_TO_CONFIRM_RECEIPT), useMarket());
  return (
    <>
      {step.error && <Notice tone="danger">{step.error.message}</Notice>}
      <Button loading={step.isPending} onPress={() => step.mutate({ step: 'received' })}>
        Confirm receipt
      </Button>
      <Muted>
        If you do nothing, the order completes {TIME_TO_CONFIRM_RECEIPT / HOUR} h after delivery, on{' '}
        {completesAt}.
      </Muted>
    </>
  );
}

export function ProofCard({ order }: { order: OrderDetail }) {
  const market = useMarket();
  if (!order.delivered_at) return null;

  return (
    <Section title="Proof of delivery">
      <IconRow icon="checkmark-done" title={`Delivered ${formatDateTime(order.delivered_at, market)}`} />
      {order.proof_photo_url && <ProofPhoto url={order.proof_photo_url} />}
      {order.actions.includes('received') && (
        <ConfirmReceipt orderId={order.id} deliveredAt={order.delivered_at} />
      )}
    </Section>
  );
}
