import { formatSize, type BrickSize } from '@brickbid/domain/product-facts';
import { styled, useMedia, View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Figure } from '@/components/media/Figure';
import { Caption } from '@/components/text/Text';

/** What the face and the end may take together, which fits the narrowest phone. */
const ROOM = { width: 176, height: 96 };

const Face = styled(View, {
  borderWidth: 1.5,
  borderRadius: 2,
  borderColor: '$accentText',
  backgroundColor: '$accentSoft',
});

/** A dimension line, with a tick at each end. */
function Rule({ width, height }: { width?: number; height?: number }) {
  return width === undefined ? (
    <View
      width={7}
      height={height}
      alignItems="center"
      borderTopWidth={1}
      borderBottomWidth={1}
      borderColor="$muted"
    >
      <View width={1} flex={1} backgroundColor="$muted" />
    </View>
  ) : (
    <View
      width={width}
      height={7}
      justifyContent="center"
      borderLeftWidth={1}
      borderRightWidth={1}
      borderColor="$muted"
    >
      <View height={1} backgroundColor="$muted" />
    </View>
  );
}

/** The face and the end of a brick, to one scale, as on a builder's drawing. */
export function ScaleDrawing({ brick }: { brick: BrickSize }) {
  const room = useMedia().roomy ? 1.25 : 1;
  const scale =
    room * Math.min(ROOM.width / (brick.length_mm + brick.width_mm), ROOM.height / brick.height_mm);
  const height = brick.height_mm * scale;

  const elevation = (name: string, acrossMm: number) => (
    <YStack alignItems="center" gap="$xs">
      <Caption>{name}</Caption>
      <Face testID={`drawing-${name.toLowerCase()}`} width={acrossMm * scale} height={height} />
      <Rule width={acrossMm * scale} />
      <Caption color="$ink">{acrossMm} mm</Caption>
    </YStack>
  );

  return (
    <Figure label={`Drawing to scale: ${formatSize(brick)}`} paddingVertical="$xs">
      <XStack flexWrap="wrap" justifyContent="center" gap="$sm">
        {elevation('Face', brick.length_mm)}
        {elevation('End', brick.width_mm)}
        <YStack gap="$xs">
          <Caption>{'\u00a0'}</Caption>
          <XStack alignItems="center" gap="$xs">
            <Rule height={height} />
            <Caption color="$ink" $narrow={{ maxWidth: 32 }}>
              {brick.height_mm} mm
            </Caption>
          </XStack>
        </YStack>
      </XStack>
    </Figure>
  );
}
