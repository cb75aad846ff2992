import { YStack } from '@tamagui/stacks';

import { Button } from '../button/Button';
import { Spinner } from '../feedback/Spinner';
import { Muted } from '../text/Text';
import type { MapCanvasProps } from './types';
import { useLazyModule } from './useLazyModule';

const loadLeafletMap = () => import('./leaflet/LeafletMap');

export function MapCanvas(props: MapCanvasProps) {
  const { loaded, hasFailed, retry } = useLazyModule(loadLeafletMap);
  if (loaded) return <loaded.LeafletMap {...props} />;
  return (
    <YStack flex={1} alignItems="center" justifyContent="center" gap="$sm" padding="$lg">
      {hasFailed ? (
        <>
          <Muted textAlign="center">The map could not be loaded.</Muted>
          <Button small variant="outline" onPress={retry}>
            Load the map
          </Button>
        </>
      ) : (
        <Spinner label="Loading the map" />
      )}
    </YStack>
  );
}
