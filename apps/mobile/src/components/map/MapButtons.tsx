import { YStack } from '@tamagui/stacks';

import { IconButton } from '../button/IconButton';

interface MapButtonsProps {
  onZoom?: (steps: 1 | -1) => void;
  onFit: () => void;
}

export function MapButtons({ onZoom, onFit }: MapButtonsProps) {
  return (
    <YStack
      position="absolute"
      top={6}
      right={6}
      backgroundColor="$card"
      borderColor="$line"
      borderWidth={1}
      borderRadius="$control"
    >
      {onZoom && (
        <>
          <IconButton icon="add" label="Zoom in" onPress={() => onZoom(1)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => onZoom(-1)} />
        </>
      )}
      <IconButton icon="expand-outline" label="Fit the map" onPress={onFit} />
    </YStack>
  );
}
