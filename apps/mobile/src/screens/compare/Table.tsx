import { XStack, YStack } from '@tamagui/stacks';
import { memo } from 'react';
import { Platform } from 'react-native';
import { Section } from '@/components/card/Section';
import { Icon } from '@/components/icon/Icon';
import { Caption, Muted, Small } from '@/components/text/Text';
import { fitted } from './fitted';
import { LabelSlot, Line, Slot } from './Grid';
import type { Cell, Row } from './rows';

const Value = memo(function Value({ of, text, note, best, warning }: Cell) {
  return (
    <Slot
      role="cell"
      {...Platform.select({ native: { accessible: true } })}
      aria-label={[`${of}: ${text}`, note, best && 'best'].filter(Boolean).join(', ')}
      alignItems="center"
      padding="$xs"
      borderRadius="$small"
      backgroundColor={best ? '$brandSoft' : 'transparent'}
      $narrow={{ paddingHorizontal: '$xxs' }}
    >
      <Small
        {...fitted(text)}
        bold={best}
        maxWidth="100%"
        textAlign="center"
        color={warning ? '$accentText' : '$ink'}
      >
        {text}
      </Small>
      {note && (
        <Caption maxWidth="100%" textAlign="center">
          {note}
        </Caption>
      )}
      {best && (
        <XStack alignItems="center" gap="$xxs">
          <Icon name="checkmark-circle" size={14} color="brandText" />
          <Caption bold color="$brandText">
            Best
          </Caption>
        </XStack>
      )}
    </Slot>
  );
});

export function Table({ title, rows }: { title: string; rows: Row[] }) {
  if (rows.length === 0) return null;
  return (
    <Section plain title={title}>
      <YStack role="table" aria-label={title} borderRadius="$panel" backgroundColor="$card">
        {rows.map(({ label, cells }, at) => (
          <Line
            key={label}
            role="row"
            paddingVertical="$sm"
            rowGap="$xxs"
            borderTopWidth={at > 0 ? 1 : 0}
            borderColor="$line"
          >
            <LabelSlot role="rowheader" paddingHorizontal="$sm">
              <Muted>{label}</Muted>
            </LabelSlot>
            {cells.map((cell, column) => (
              <Value key={column} {...cell} />
            ))}
          </Line>
        ))}
      </YStack>
    </Section>
  );
}
