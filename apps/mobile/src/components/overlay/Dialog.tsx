import { YStack } from '@tamagui/stacks';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '../button/Button';
import { ButtonRow } from '../button/ButtonRow';
import { Notice } from '../feedback/Notice';
import { Body, Heading } from '../text/Text';
import { Overlay } from './Overlay';

export interface DialogProps extends PropsWithChildren {
  open: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves only the confirming button. */
  cancelLabel?: string | null;
  onConfirm: () => void;
  onClose: () => void;
  danger?: boolean;
  /** While true the dialog stays open, so that the outcome is seen. */
  loading?: boolean;
  confirmDisabled?: boolean;
  error?: string | null;
}

export function Dialog({
  open,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  danger,
  loading,
  confirmDisabled,
  error,
  children,
}: DialogProps) {
  return (
    <Overlay open={open} label={title} onClose={() => loading || onClose()}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <YStack gap="$lg" padding="$xl" $narrow={{ padding: '$lg' }}>
          <YStack gap="$sm">
            <Heading textAlign="center">{title}</Heading>
            {message ? (
              <Body color="$muted" textAlign="center">
                {message}
              </Body>
            ) : null}
          </YStack>
          {children}
          {error ? <Notice tone="danger">{error}</Notice> : null}
          <ButtonRow>
            {cancelLabel !== null && (
              <Button variant="outline" disabled={loading} onPress={onClose}>
                {cancelLabel}
              </Button>
            )}
            <Button
              variant={danger ? 'danger' : 'primary'}
              loading={loading}
              disabled={confirmDisabled}
              onPress={onConfirm}
            >
              {confirmLabel}
            </Button>
          </ButtonRow>
        </YStack>
      </ScrollView>
    </Overlay>
  );
}
