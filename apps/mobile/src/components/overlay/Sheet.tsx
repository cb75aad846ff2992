import { XStack, YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactNode } from 'react';

import { growsLess } from '@/styles/fonts';
import { size } from '@/styles/tokens';

import { IconButton } from '../button/IconButton';
import { ScrollArea } from '../layout/ScrollArea';
import { Heading } from '../text/Text';
import { Overlay } from './Overlay';

interface SheetProps extends PropsWithChildren {
  open: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  wide?: boolean;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
}

export function Sheet({ open, title, onClose, footer, wide, scroll = true, children }: SheetProps) {
  return (
    <Overlay
      docks
      open={open}
      label={title}
      maxWidth={wide ? size.column : size.dialog}
      onClose={onClose}
      onPressOutside={onClose}
    >
      <XStack alignItems="center" gap="$sm" paddingLeft="$lg" paddingRight="$sm" paddingVertical="$sm">
        <Heading {...growsLess('heading')} flex={1}>
          {title}
        </Heading>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </XStack>
      {scroll ? (
        <ScrollArea>
          <YStack gap="$lg" padding="$lg" paddingTop="$xs">
            {children}
          </YStack>
        </ScrollArea>
      ) : (
        children
      )}
      {footer && (
        <YStack
          gap="$sm"
          paddingHorizontal="$lg"
          paddingVertical="$md"
          borderTopWidth={1}
          borderColor="$line"
        >
          {footer}
        </YStack>
      )}
    </Overlay>
  );
}
