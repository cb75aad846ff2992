import type { OrderDetail } from '@brickbid/domain/contract';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/button/Button';
import { ButtonRow } from '@/components/button/ButtonRow';
import { Section } from '@/components/card/Section';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { Screen } from '@/components/layout/Screen';
import { MoneyLines } from '@/components/order/MoneyLines';
import { printPage, SAVE_LABEL, savePage } from '@/device/print';
import { useMarket } from '@/services/market';
import { useOrder } from '@/services/orders';
import { receiptOf } from './receipt';
import { receiptPage } from './receipt-page';

export function ReceiptScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const frame = { title: 'Receipt', back: `/orders/${id}` };
  return (
    <LoadedScreen {...frame} query={useOrder(id)}>
      {(order) =>
        order.charged_minor > 0 ? (
          <Receipt order={order} />
        ) : (
          <Screen {...frame}>
            <EmptyState icon="receipt-outline" title="Nothing has been charged for this order.">
              <Button replace href={frame.back}>
                View the order
              </Button>
            </EmptyState>
          </Screen>
        )
      }
    </LoadedScreen>
  );
}

function Receipt({ order }: { order: OrderDetail }) {
  const receipt = receiptOf(order, useMarket());
  const print = useMutation({ mutationFn: () => printPage(receiptPage(receipt)) });
  const save = useMutation({
    mutationFn: () => savePage(`brickbid-receipt-${order.reference}`, receiptPage(receipt)),
  });

  const footer = (
    <>
      {print.isError && <Notice tone="info">The receipt was not printed.</Notice>}
      {save.isError && <Notice tone="danger">The receipt could not be saved. Try again.</Notice>}
      <ButtonRow>
        <Button variant="secondary" icon="print-outline" onPress={() => print.mutate()}>
          Print
        </Button>
        <Button icon="download-outline" loading={save.isPending} onPress={() => save.mutate()}>
          {SAVE_LABEL}
        </Button>
      </ButtonRow>
    </>
  );

  return (
    <Screen title={receipt.title} back={`/orders/${order.id}`} footer={footer}>
      {receipt.warning && <Notice>{receipt.warning}</Notice>}
      {receipt.parts.map(({ title, lines }) => (
        <Section key={title} title={title}>
          <MoneyLines lines={lines} />
        </Section>
      ))}
    </Screen>
  );
}
