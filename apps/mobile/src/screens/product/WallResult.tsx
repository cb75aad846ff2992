import { useDeferredValue } from 'react';
import { Button } from '@/components/button/Button';
import { useQuantity } from './quantity';
import { WallWorking } from './wall/WallWorking';

export function WallResult() {
  const { quantity, working, followWall } = useQuantity();
  const settledWorking = useDeferredValue(working);
  return (
    <>
      {settledWorking && <WallWorking {...settledWorking} />}
      {working && working.estimate.quantity !== quantity && (
        <Button small variant="outline" onPress={followWall}>
          Use this count
        </Button>
      )}
    </>
  );
}
