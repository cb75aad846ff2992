import { XStack, YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactNode } from 'react';

import { useAnnouncement } from '../feedback/useAnnouncement';
import { Caption, Muted, Small } from '../text/Text';

export interface FieldProps {
  label: string;
  /** The label is still read out. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldProps, PropsWithChildren {
  /** Names the hint or error, for the control's `aria-describedby`. */
  messageId?: string;
  counter?: ReactNode;
}

/** A label over any control, with its hint or error under it. */
export function Field({ label, hideLabel, hint, error, messageId, counter, children }: FieldFrameProps) {
  useAnnouncement(error);
  return (
    <YStack gap={6}>
      {!hideLabel && <Muted>{label}</Muted>}
      {children}
      {error || hint || counter ? (
        <XStack gap="$md" justifyContent="flex-end">
          {error ? (
            <Small key="error" id={messageId} role="alert" flex={1} color="$danger">
              {error}
            </Small>
          ) : (
            <Caption id={messageId} flex={1}>
              {hint}
            </Caption>
          )}
          {counter}
        </XStack>
      ) : null}
    </YStack>
  );
}
