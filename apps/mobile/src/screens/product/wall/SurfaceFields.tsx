import type { LengthUnit } from '@brickbid/domain/wall';
import { XStack, YStack } from '@tamagui/stacks';
import { memo } from 'react';
import { Button } from '@/components/button/Button';
import { IconButton } from '@/components/button/IconButton';
import { Body, Caption } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { changeSurface, removeSurface, type SurfaceDraft, type SurfaceKind } from '@/stores/wall';
import { readSurface } from '@/validators/wall';
import { MeasureField } from './MeasureField';

interface SurfaceFieldsProps {
  kind: SurfaceKind;
  name: string;
  draft: SurfaceDraft;
  unit: LengthUnit;
  removable: boolean;
}

export const SurfaceFields = memo(function SurfaceFields({
  kind,
  name,
  draft,
  unit,
  removable,
}: SurfaceFieldsProps) {
  const reading = readSurface(draft, unit, useMarket());
  const across = kind === 'walls' ? 'Length' : 'Width';
  const halfGiven = !reading.surface && !reading.invalid && (reading.length.value ?? reading.height.value);
  const switchLabel = draft.byArea ? 'Enter sides' : 'Enter area';

  const field = (part: 'length' | 'height' | 'area', label: string, suffix: string) => (
    <MeasureField
      label={label}
      aria-label={`${name} ${label.toLowerCase()}`}
      suffix={suffix}
      measure={reading[part]}
      value={draft[part]}
      onChangeText={(typed) => changeSurface(kind, draft.key, { [part]: typed })}
    />
  );

  return (
    <YStack gap="$xs">
      <XStack alignItems="center" marginTop={-10} marginBottom={-6} marginRight={-12}>
        <Body bold flex={1}>
          {name}
        </Body>
        <Button
          small
          variant="quiet"
          flexShrink={1}
          aria-label={`${switchLabel} of ${name.toLowerCase()}`}
          onPress={() => changeSurface(kind, draft.key, { byArea: !draft.byArea })}
        >
          {switchLabel}
        </Button>
        {removable && (
          <IconButton
            icon="close"
            color="muted"
            label={`Remove ${name.toLowerCase()}`}
            onPress={() => removeSurface(kind, draft.key)}
          />
        )}
      </XStack>
      {draft.byArea ? (
        <XStack>{field('area', 'Area', `${unit}²`)}</XStack>
      ) : (
        <XStack flexWrap="wrap" gap="$md">
          {field('length', across, unit)}
          {field('height', 'Height', unit)}
        </XStack>
      )}
      {halfGiven ? <Caption>Not counted until it has both sides.</Caption> : null}
    </YStack>
  );
});
