import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/input/SearchField';
import { UnderlineTabs } from '@/components/input/UnderlineTabs';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/list/PagedList';
import { OrderRow } from '@/components/order/OrderRow';
import { useOrders } from '@/services/orders';

const TABS = [
  {
    value: 'active',
    label: 'Active',
    holds: 'Orders stay here from asking for bids until you confirm receipt.',
  },
  { value: 'past', label: 'Past', holds: 'Completed, expired and cancelled orders are kept here.' },
] as const;

type State = (typeof TABS)[number]['value'];

function NoOrders({ state, other, onSwitch }: { state: State; other: State; onSwitch: () => void }) {
  const hasOthers = Boolean(useOrders({ state: other }).data?.pages[0]?.items.length);
  return (
    <EmptyState
      icon="receipt-outline"
      title={hasOthers ? `No ${state} orders.` : 'No orders yet – browse bricks.'}
      message={TABS.find((tab) => tab.value === state)?.holds}
    >
      <Button href="/catalogue">Browse bricks</Button>
      {hasOthers && (
        <Button variant="quiet" onPress={onSwitch}>
          See {other} orders
        </Button>
      )}
    </EmptyState>
  );
}

export function OrdersScreen() {
  const [state, setState] = useState<State>('active');
  const [search, setSearch] = useState('');
  const q = search.trim() || undefined;
  const orders = useOrders({ state, q });
  const other = state === 'active' ? 'past' : 'active';

  const empty = q ? (
    <EmptyState
      icon="search"
      title={`No ${state} orders match.`}
      message="Search by reference, brick, address or job reference."
    >
      <Button variant="outline" onPress={() => setState(other)}>
        Search {other} orders
      </Button>
    </EmptyState>
  ) : (
    <NoOrders {...{ state, other }} onSwitch={() => setState(other)} />
  );

  return (
    <Screen
      tab
      title="My orders"
      scroll={false}
      toolbar={
        <>
          <SearchField label="Search orders" value={search} onChangeText={setSearch} />
          <UnderlineTabs label="Orders" options={TABS} value={state} onChange={setState} />
        </>
      }
    >
      <PagedList
        query={orders}
        empty={empty}
        renderItem={(order) => <OrderRow order={order} href={`/orders/${order.id}`} />}
      />
    </Screen>
  );
}
