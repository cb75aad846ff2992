import { MAX_COMPARED } from '@brickbid/domain/comparison';
import { useCallback, useState } from 'react';
import { Button } from '@/components/button/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { Body } from '@/components/text/Text';
import { setTicks, useTicks, type Tick } from '@/stores/ticks';

/** Ticks and unticks. One too many brings up `explanation`, which offers to make room. */
export function useTicking() {
  const [waiting, setWaiting] = useState<Tick>();

  const toggle = useCallback((product: Tick) => {
    const { ticks } = useTicks.getState();
    const others = ticks.filter(({ id }) => id !== product.id);
    if (others.length < ticks.length) setTicks(others);
    else if (ticks.length < MAX_COMPARED) setTicks([...ticks, product]);
    else setWaiting(product);
  }, []);

  return {
    toggle,
    explanation: waiting && <MakeRoom product={waiting} onClose={() => setWaiting(undefined)} />,
  };
}

function MakeRoom({ product, onClose }: { product: Tick; onClose: () => void }) {
  const { ticks } = useTicks();

  function replace(old: Tick) {
    setTicks(ticks.map((tick) => (tick === old ? product : tick)));
    onClose();
  }

  return (
    <Sheet open title={`Compare up to ${MAX_COMPARED} bricks`} onClose={onClose}>
      <Body>To add {product.name}, choose one for it to replace.</Body>
      {ticks.map((tick) => (
        <Button key={tick.id} variant="outline" onPress={() => replace(tick)}>
          Replace {tick.name}
        </Button>
      ))}
    </Sheet>
  );
}
