import type { OrderDetail } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import type { PaymentMethod } from '@brickbid/domain/vocabulary';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import { Countdown } from '@/components/order/Countdown';
import { dueLines, TEST_PAYMENT } from '@/components/order/money-lines';
import { MoneyLines } from '@/components/order/MoneyLines';
import { refusalWords } from '@/components/order/refusal-words';
import { Sheet } from '@/components/overlay/Sheet';
import { Caption, Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { usePay } from '@/services/payments';
import { cancellationTerms } from './cancellation-terms';
import { GuardedButton } from './GuardedButton';

const METHODS: { value: PaymentMethod; label: string }[] = [
  { value: 'test_success', label: 'Success' },
  { value: 'test_decline', label: 'Decline' },
  { value: 'test_slow', label: 'Slow' },
];

export function PaymentSheet({
  order,
  open,
  onClose,
}: {
  order: OrderDetail;
  open: boolean;
  onClose: () => void;
}) {
  const market = useMarket();
  const pay = usePay(order.id);
  const [method, setMethod] = useState<PaymentMethod>('test_success');
  // An attempt may also be under way from before a restart, or from another device.
  const isPaying =
    pay.isPending || order.payments.some(({ kind, status }) => kind === 'charge' && status === 'pending');

  const footer = (
    <>
      {!isPaying && pay.data === 'failed' && <Notice tone="danger">Payment failed – try again</Notice>}
      {!isPaying && pay.data === 'unknown' && (
        <Notice tone="warning">
          No answer came, so the payment may have gone through. Trying again can’t charge you twice.
        </Notice>
      )}
      {!isPaying && pay.error && <Notice tone="danger">{refusalWords(pay.error, order, market)}</Notice>}
      <GuardedButton
        icon="lock-closed-outline"
        loading={isPaying}
        onPress={() => pay.mutate({ method, expected_amount_minor: order.due_minor })}
      >
        {isPaying ? 'Paying' : 'Pay'} {formatMoney(order.due_minor, market)}
      </GuardedButton>
    </>
  );

  return (
    <Sheet open={open} title="Pay for this order" onClose={onClose} footer={footer}>
      <MoneyLines lines={dueLines(order, market)} />
      {order.pay_by && <Countdown purpose="to pay" until={order.pay_by} />}
      <YStack gap="$sm" padding="$md" borderRadius="$panel" backgroundColor="$page">
        <Small bold>If you cancel</Small>
        <MoneyLines lines={cancellationTerms(order, market)} />
      </YStack>
      {order.test_payments && (
        <YStack gap="$xs">
          <Small bold>{TEST_PAYMENT}</Small>
          <Caption>Choose how the test should end.</Caption>
          <SegmentedControl label="Test outcome" options={METHODS} value={method} onChange={setMethod} />
        </YStack>
      )}
    </Sheet>
  );
}
