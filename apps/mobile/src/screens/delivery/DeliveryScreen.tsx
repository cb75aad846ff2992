import { BOOKED_STATUSES, STATUS_LABELS } from '@brickbid/domain/lifecycle';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { Screen } from '@/components/layout/Screen';
import { keys } from '@/services/keys';
import { resumeSharing } from '@/services/location-sharing';
import { useOrder } from '@/services/orders';
import { dropProof } from '@/stores/proofs';
import { Delivery } from './Delivery';
import { StepButtons } from './StepButtons';
import { nextStep } from './steps';

export function DeliveryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const gone = Boolean(query.error?.refused);
  const order = gone ? undefined : query.data;
  const over = order !== undefined && !BOOKED_STATUSES.includes(order.status);

  // For a Depart whose reply was lost, or that was tapped before signing in here. The cache alone is no proof.
  const underWay = order?.status === 'in_transit' && query.isFetchedAfterMount;
  useEffect(() => {
    if (underWay) void resumeSharing(id);
    if (over) dropProof(id);
  }, [id, underWay, over]);

  // The address of a job that was given up must not stay in the offline cache.
  const client = useQueryClient();
  useEffect(() => {
    if (gone) return () => client.removeQueries({ queryKey: keys.orderDetail(id), type: 'inactive' });
  }, [client, id, gone]);

  const step = order && nextStep(order);
  return (
    <Screen
      title={over || gone ? 'Delivery' : 'Active delivery'}
      subtitle={order && `${order.reference} · ${STATUS_LABELS[order.status]}`}
      back="/schedule"
      stage={step}
      footer={step && <StepButtons order={order} />}
    >
      {gone ? (
        <EmptyState
          icon="arrow-undo-outline"
          title="This job is no longer yours"
          message="You cancelled it, or the client didn't pay in time. My bids shows how it stands."
        >
          <Button onPress={() => router.dismissTo('/bids')}>See my bids</Button>
        </EmptyState>
      ) : (
        <QueryView query={query}>{(loaded) => <Delivery order={loaded} />}</QueryView>
      )}
    </Screen>
  );
}
