import { YStack } from '@tamagui/stacks';
import { TextField, type TextFieldProps } from '@/components/input/TextField';
import { scalable } from '@/styles/fonts';
import type { Measure } from '@/validators/wall';

const ROOM = scalable(96);

/** One of two fields that share a line. */
export function MeasureField({ measure, ...field }: TextFieldProps & { measure: Measure }) {
  return (
    <YStack flexGrow={1} flexShrink={1} flexBasis={ROOM}>
      <TextField inputMode="decimal" error={measure.error} hint={measure.hint} {...field} />
    </YStack>
  );
}
