import { ORDER_STATUSES, STATUS_LABELS, type OrderStatus } from '@brickbid/domain/lifecycle';
import { useMedia } from '@tamagui/core';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/input/SearchField';
import { UnderlineTabs } from '@/components/input/UnderlineTabs';
import { useSettled } from '@/components/input/useSettled';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/list/PagedList';
import { OrderRow } from '@/components/order/OrderRow';
import { useDisputes } from '@/services/disputes';
import { useFoundOrders } from '@/services/operator';
import { OrderTableHead, OrderTableRow } from './OrderTable';

const TABS = [
  { value: undefined, label: 'All' },
  ...ORDER_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] })),
];

function ProblemsLink() {
  const waiting = useDisputes('open').data?.pages[0];
  const count = waiting?.items.length ? ` (${waiting.items.length}${waiting.next_cursor ? '+' : ''})` : '';
  return (
    <Button small variant={count ? 'secondary' : 'outline'} icon="flag-outline" href="/operator/problems">
      Problems{count}
    </Button>
  );
}

export function OperatorOrdersScreen() {
  const { roomy } = useMedia();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<OrderStatus>();
  const q = useSettled(search.trim()) || undefined;
  const orders = useFoundOrders({ status, q });
  const Row = roomy ? OrderTableRow : OrderRow;

  return (
    <Screen
      tab
      wide
      title="Orders"
      scroll={false}
      right={<ProblemsLink />}
      toolbar={
        <>
          <SearchField
            label="Find an order"
            placeholder="Reference or email"
            value={search}
            onChangeText={setSearch}
          />
          <UnderlineTabs label="Status" options={TABS} value={status} onChange={setStatus} />
        </>
      }
    >
      <PagedList
        query={orders}
        header={roomy && Boolean(orders.data?.pages[0]?.items.length) && <OrderTableHead />}
        renderItem={(order) => <Row order={order} href={`/operator/orders/${order.id}`} />}
        empty={
          q || status ? (
            <EmptyState
              icon="search"
              title="No orders match"
              message="Try another status, the start of a reference, or the whole email of a client or a trucker."
            />
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="No orders yet"
              message="They appear here as clients place them."
            />
          )
        }
      />
    </Screen>
  );
}
