import type { OrderDetail } from '@brickbid/domain/contract';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { ButtonRow } from '@/components/button/ButtonRow';
import { Notice } from '@/components/feedback/Notice';
import { useStep } from '@/services/delivery';
import { useDeliver } from '@/services/proof';
import { beginSharing } from '@/services/location-sharing';
import { useUnsentProof } from '@/stores/proofs';
import { STEP_LABELS, type TruckerStep } from './steps';
import { useProofCamera } from './useProofCamera';

function PhotoNeeded({ orderId }: { orderId: string }) {
  const camera = useProofCamera(orderId);
  return (
    <Notice tone="danger" action={{ label: 'Open camera', onPress: () => camera.mutate('camera') }}>
      {camera.error?.message ?? 'Attach a proof photo before you tap Delivered.'}
    </Notice>
  );
}

/** Two steps at a time, each in a place of its own, so that a double tap can't take the next one. */
export function StepButtons({ order }: { order: OrderDetail }) {
  const step = useStep(order.id);
  const deliver = useDeliver(order.id);
  const proof = useUnsentProof(order.id);
  const [tapped, setTapped] = useState<TruckerStep>();

  const busy = step.isPending || deliver.isPending;
  const pair =
    order.status === 'in_transit' ? (['arrived', 'delivered'] as const) : (['loaded', 'depart'] as const);
  // A step whose reply was lost may have been taken all the same.
  const untaken = tapped !== undefined && order.actions.includes(tapped);
  const failure = untaken ? (tapped === 'delivered' ? deliver : step).error : null;

  function take(name: TruckerStep) {
    setTapped(name);
    if (name !== 'delivered') {
      // By the promise, which also settles if the trucker has left the screen. A failure shows as `step.error`.
      step.mutateAsync({ step: name }).then(
        () => name === 'depart' && void beginSharing(order.id),
        () => {},
      );
    } else if (proof) {
      deliver.mutate(proof);
    }
  }

  return (
    <>
      {tapped === 'delivered' && !proof && <PhotoNeeded orderId={order.id} />}
      {failure && <Notice tone="danger">{failure.message}</Notice>}
      <ButtonRow>
        {pair.map((name, position) => {
          const open = order.actions.includes(name);
          return (
            <Button
              key={name}
              variant={name === 'arrived' ? 'secondary' : 'primary'}
              icon={position === 0 && !open ? 'checkmark' : undefined}
              disabled={!open || (busy && tapped !== name)}
              loading={busy && tapped === name}
              onPress={() => take(name)}
            >
              {STEP_LABELS[name]}
            </Button>
          );
        })}
      </ButtonRow>
    </>
  );
}
