import type { Point } from '@brickbid/domain/geo';

import { LocationPicker, type LocationPickerProps } from '../map/LocationPicker';
import { ShownIfRefused } from './ShownIfRefused';
import { useFormField, type Named } from './useFormField';

export function FormLocationPicker({ name, ...props }: Named<LocationPickerProps>) {
  const { value, error, onChange } = useFormField<Point | null>(name);
  return (
    <ShownIfRefused error={error}>
      <LocationPicker {...props} value={value} error={error} onChange={onChange} />
    </ShownIfRefused>
  );
}
