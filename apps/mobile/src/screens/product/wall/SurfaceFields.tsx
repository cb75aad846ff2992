import type { LengthUnit } from '@brickbid/domain/wall';
import { XStack, YStack } from '@tamagui/stacks';
import { memo } from 'react';
import { Button } from '@/components/button/Button';
import { IconButton } from '@/components/button/IconButton';
import { Body, Caption } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { changeSurface, removeSurface, type SurfaceDraft, type SurfaceKind } from '@/stores/wall';
import { readSurface, type Measure } from '@/validators/wall';
import { MeasureField } from './MeasureField';

/** Which wall or opening this is. */
interface Place {
  kind: SurfaceKind;
  surfaceKey: number;
  name: string;
}

const SurfaceHeading = memo(function SurfaceHeading({
  kind,
  surfaceKey,
  name,
  byArea,
  removable,
}: Place & { byArea: boolean; removable: boolean }) {
  const switchLabel = byArea ? 'Enter sides' : 'Enter area';
  return (
    <XStack alignItems="center" marginTop={-10} marginBottom={-6} marginRight={-12}>
      <Body bold flex={1}>
        {name}
      </Body>
      <Button
        small
        variant="quiet"
        flexShrink={1}
        aria-label={`${switchLabel} of ${name.toLowerCase()}`}
        onPress={() => changeSurface(kind, surfaceKey, { byArea: !byArea })}
      >
        {switchLabel}
      </Button>
      {removable && (
        <IconButton
          icon="close"
          color="muted"
          label={`Remove ${name.toLowerCase()}`}
          onPress={() => removeSurface(kind, surfaceKey)}
        />
      )}
    </XStack>
  );
});

interface PartFieldProps extends Place, Pick<Measure, 'error' | 'hint'> {
  part: 'length' | 'height' | 'area';
  label: string;
  suffix: string;
  value: string;
}

const PartField = memo(function PartField({
  kind,
  surfaceKey,
  name,
  part,
  error,
  hint,
  ...field
}: PartFieldProps) {
  return (
    <MeasureField
      {...field}
      aria-label={`${name} ${field.label.toLowerCase()}`}
      measure={{ error, hint }}
      onChangeText={(typed) => changeSurface(kind, surfaceKey, { [part]: typed })}
    />
  );
});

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
  const place = { kind, surfaceKey: draft.key, name };

  const field = (part: PartFieldProps['part'], label: string, suffix: string) => (
    <PartField
      {...place}
      {...{ part, label, suffix }}
      value={draft[part]}
      error={reading[part].error}
      hint={reading[part].hint}
    />
  );

  return (
    <YStack gap="$xs">
      <SurfaceHeading {...place} byArea={draft.byArea} removable={removable} />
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
