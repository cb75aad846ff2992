import type { Point } from '@brickbid/domain/geo';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';

import { Field } from '../input/Field';
import { Small } from '../text/Text';
import { AreaMap } from './AreaMap';
import { PlaceField } from './PlaceField';
import type { PinKind } from './types';

export interface LocationPickerProps {
  label: string;
  kind: PinKind;
  value: Point | null;
  onChange: (point: Point) => void;
  error?: string;
  /** Draws a service area around the point. */
  radiusKm?: number;
}

export function LocationPicker({ label, kind, value, onChange, error, radiusKm }: LocationPickerProps) {
  // Each tap gives a fresh search field, as its text no longer describes the point.
  const [taps, setTaps] = useState(0);
  const [townCentre, setTownCentre] = useState<Point>();
  const pick = (point: Point, isTown?: boolean) => {
    setTownCentre(isTown ? point : undefined);
    onChange(point);
  };
  const tap = (point: Point) => {
    setTaps(taps + 1);
    pick(point);
  };
  // Truckers navigate to a site's or a yard's pin, while a base only centres an area.
  const isRough = kind !== 'base' && value && value.lat === townCentre?.lat && value.lng === townCentre.lng;

  return (
    <YStack role="group" aria-label={label} gap="$sm">
      <Small bold>{label}</Small>
      <PlaceField key={taps} onPick={pick} />
      <Field hideLabel label={label} error={error}>
        <AreaMap
          label="Map: tap to choose the point"
          height={260}
          markers={value ? [{ ...value, kind, label: 'Chosen point' }] : []}
          circle={value && radiusKm && radiusKm > 0 ? { ...value, radiusKm } : undefined}
          onPick={tap}
        />
        {(value || !error) && (
          <Small aria-live="polite" color={value ? '$ink' : '$muted'}>
            {value
              ? `Chosen: ${value.lat.toFixed(5)}, ${value.lng.toFixed(5)}`
              : 'Search above, or tap the map.'}
          </Small>
        )}
        {isRough && (
          <Small color="$accentText">
            That is the town’s centre, and the truck heads for the pin. Tap the exact spot, or paste its
            coordinates.
          </Small>
        )}
      </Field>
    </YStack>
  );
}
