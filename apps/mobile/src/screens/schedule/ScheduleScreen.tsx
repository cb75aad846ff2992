import { dateAt } from '@brickbid/domain/calendar';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { Section } from '@/components/card/Section';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { UnderlineTabs } from '@/components/input/UnderlineTabs';
import { Screen } from '@/components/layout/Screen';
import { CardList } from '@/components/list/CardList';
import { PagedList } from '@/components/list/PagedList';
import { AvailabilitySwitch } from '@/screens/jobs/AvailabilitySwitch';
import { useSchedule } from '@/services/jobs';
import { useMarket, useNow } from '@/services/market';
import { useOrders } from '@/services/orders';
import { scheduleDays } from './schedule-days';
import { ScheduledJob } from './ScheduledJob';

const VIEWS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

function Upcoming() {
  const market = useMarket();
  const today = dateAt(useNow(), market.time_zone);
  const query = useSchedule();

  return (
    <CardList
      data={query.data && scheduleDays(query.data, today, market)}
      keyExtractor={(day) => day.title}
      onRefresh={query.refetch}
      header={<AvailabilitySwitch />}
      renderItem={(day) => (
        <Section plain title={day.title}>
          {day.orders.map((order) => (
            <ScheduledJob key={order.id} order={order} dated={order.status === 'delivered'} />
          ))}
        </Section>
      )}
      empty={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="calendar-outline"
              title="No jobs booked"
              message="When a client accepts your bid, the job shows here on its day."
            >
              <Button href="/jobs">Find a job</Button>
            </EmptyState>
          )}
        </QueryView>
      }
    />
  );
}

function Past() {
  return (
    <PagedList
      query={useOrders({ state: 'past' })}
      renderItem={(order) => <ScheduledJob order={order} dated />}
      empty={
        <EmptyState
          icon="archive-outline"
          title="No past jobs yet"
          message="Completed and cancelled jobs show here, with what you are owed."
        />
      }
    />
  );
}

export function ScheduleScreen() {
  const [view, setView] = useState('upcoming');
  return (
    <Screen
      tab
      title="Schedule"
      scroll={false}
      toolbar={<UnderlineTabs label="Jobs to show" options={VIEWS} value={view} onChange={setView} />}
    >
      {view === 'upcoming' ? <Upcoming /> : <Past />}
    </Screen>
  );
}
