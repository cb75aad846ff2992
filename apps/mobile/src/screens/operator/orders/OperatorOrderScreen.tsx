import type { OrderDetail } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { useLocalSearchParams } from 'expo-router';
import { Divider } from '@/components/card/Card';
import { Section } from '@/components/card/Section';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { FactRow } from '@/components/list/FactRow';
import { IconRow } from '@/components/list/IconRow';
import { DeliveryFacts } from '@/components/order/DeliveryFacts';
import { OrderMoney } from '@/components/order/OrderMoney';
import { OrderTimeline } from '@/components/order/OrderTimeline';
import { useMarket } from '@/services/market';
import { useOrder } from '@/services/orders';
import { ReviewCard } from '../../reviews/ReviewCard';
import { ProofCard } from '../../tracking/ProofCard';
import { Problem } from '../Problem';
import { Interventions } from './Interventions';

const listed = (...facts: (string | null)[]) => facts.filter(Boolean).join(' · ');

function Parties({ order: { client, trucker } }: { order: OrderDetail }) {
  return (
    <Section title="Parties">
      <IconRow
        icon="person-outline"
        title={client.name}
        subtitle={listed('Client', client.company, client.phone)}
      />
      <IconRow
        icon="bus-outline"
        title={trucker?.name ?? 'No trucker assigned'}
        subtitle={trucker ? listed('Trucker', trucker.phone, trucker.vehicle_type, trucker.plate) : undefined}
      />
    </Section>
  );
}

function Money({ order }: { order: OrderDetail }) {
  const market = useMarket();
  return (
    <OrderMoney order={order}>
      <Divider />
      <FactRow
        label="Owed to the trucker"
        value={formatMoney(order.owed_to_trucker_minor, market)}
        note="The fee is owed once the order completes. Truckers are paid outside the app."
      />
      <Interventions order={order} />
    </OrderMoney>
  );
}

export function OperatorOrderScreen() {
  const query = useOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen wide title={query.data ? `Order ${query.data.reference}` : 'Order'} back="/operator/orders">
      <QueryView query={query}>
        {(order) => (
          <Columns
            first={
              <>
                <OrderTimeline order={order}>
                  {order.cancel_reason ? (
                    <Notice tone="warning" title="Cancelled by an operator">
                      {order.cancel_reason}
                    </Notice>
                  ) : null}
                </OrderTimeline>
                {order.disputes.length > 0 && (
                  <Section plain title="Reported problems">
                    {order.disputes.map((dispute) => (
                      <Problem key={dispute.id} dispute={dispute} />
                    ))}
                  </Section>
                )}
                <Money order={order} />
              </>
            }
            second={
              <>
                <Parties order={order} />
                <DeliveryFacts order={order} />
                <ProofCard order={order} />
                <ReviewCard order={order} />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
