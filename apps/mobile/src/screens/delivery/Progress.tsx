import { formatDateTime } from '@brickbid/domain/calendar';
import type { Market, OrderDetail } from '@brickbid/domain/contract';
import { TIME_TO_CONFIRM_RECEIPT } from '@brickbid/domain/lifecycle';
import { formatMoney } from '@brickbid/domain/money';
import { after } from '@brickbid/domain/time';
import { YStack } from '@tamagui/stacks';
import { Card } from '@/components/card/Card';
import { Notice } from '@/components/feedback/Notice';
import { StepIndicator } from '@/components/feedback/StepIndicator';
import { Body, Muted } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { nextStep, STEP_LABELS, TRUCKER_STEPS, type TruckerStep } from './steps';

const GUIDANCE: Record<TruckerStep, { title: string; next: string }> = {
  loaded: { title: 'Paid for and ready to collect', next: 'Tap Loaded when the bricks are on the truck.' },
  depart: {
    title: 'Ready to leave',
    next: 'Tap Depart as you leave. From then until Delivered, BrickBid shares your location with the client, also in the background.',
  },
  arrived: { title: 'On the road', next: 'Tap Arrived at the site, to tell the client you are there.' },
  delivered: { title: 'At the site', next: 'After the last load, take a photo and tap Delivered.' },
};

function Outcome({ order, market }: { order: OrderDetail; market: Market }) {
  const { status, pay_by, delivered_at, owed_to_trucker_minor: owed } = order;
  const owing = `You are owed ${formatMoney(owed, market)}, which is paid outside the app.`;

  if (pay_by) {
    return (
      <Notice tone="warning" icon="hourglass-outline" title="Awaiting payment">
        The client has until {formatDateTime(pay_by, market)} to pay. Your slot is held; wait before you load.
      </Notice>
    );
  }
  if (status === 'delivered' && delivered_at) {
    return (
      <Notice tone="success" title="Delivered">
        The job completes when the client confirms, or by itself on{' '}
        {formatDateTime(after(delivered_at, TIME_TO_CONFIRM_RECEIPT), market)}.
      </Notice>
    );
  }
  if (status === 'completed') {
    return (
      <Notice tone="success" title="Completed">
        {owing}
      </Notice>
    );
  }
  return (
    <Notice tone="warning" title="This order was cancelled">
      {[order.cancel_reason, owed > 0 ? owing : 'No fee is owed for it.'].filter(Boolean).join('\n')}
    </Notice>
  );
}

/** Where the delivery stands, and what to do next. */
export function Progress({ order }: { order: OrderDetail }) {
  const market = useMarket();
  const step = nextStep(order);
  if (!step) return <Outcome order={order} market={market} />;

  return (
    <Card>
      <StepIndicator steps={Object.values(STEP_LABELS)} current={TRUCKER_STEPS.indexOf(step)} />
      <YStack gap="$xxs">
        <Body bold>{GUIDANCE[step].title}</Body>
        <Muted>{GUIDANCE[step].next}</Muted>
      </YStack>
    </Card>
  );
}
