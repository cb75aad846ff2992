import { XStack, YStack } from '@tamagui/stacks';

import { Body, Caption, Muted, Price, Small } from '../text/Text';

interface FactRowProps {
  label: string;
  value: string;
  /** A line of explanation under the label. */
  note?: string;
  total?: boolean;
}

export function FactRow({ label, value, note, total }: FactRowProps) {
  return (
    <YStack gap="$xxs">
      <XStack flexWrap="wrap" alignItems="baseline" justifyContent="space-between" columnGap="$lg">
        {total ? <Body bold>{label}</Body> : <Muted>{label}</Muted>}
        {total ? (
          <Price large flexGrow={1}>
            {value}
          </Price>
        ) : (
          <Small flexGrow={1} textAlign="right">
            {value}
          </Small>
        )}
      </XStack>
      {note ? <Caption>{note}</Caption> : null}
    </YStack>
  );
}
