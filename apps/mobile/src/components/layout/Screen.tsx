import { View } from '@tamagui/core';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size } from '@/styles/tokens';

import { Column, ColumnWidth } from './Column';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollArea } from './ScrollArea';
import { TopOffset } from './TopOffset';
import { useDocumentTitle } from './useDocumentTitle';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** The screen sits on the tab bar, which already clears the home bar. */
  tab?: boolean;
  /** A white page with no header; the content supplies its own `Title`. */
  bare?: boolean;
  wide?: boolean;
  /** False when the content scrolls by itself, as a list does. */
  scroll?: boolean;
  /** A change of it returns to the top, where the news is. */
  stage?: string | null;
  footer?: ReactNode;
  floating?: ReactNode;
}

export function Screen({
  tab,
  bare,
  wide,
  scroll = true,
  stage,
  footer,
  floating,
  children,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = tab ? 0 : insets.bottom;
  useDocumentTitle(header.title);

  return (
    <ColumnWidth value={wide ? size.wide : size.column}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        keyboardVerticalOffset={use(TopOffset)}
        style={{ flex: 1 }}
      >
        <View
          flex={1}
          backgroundColor="$card"
          paddingTop={insets.top}
          paddingLeft={insets.left}
          paddingRight={insets.right}
        >
          {!bare && <ScreenHeader {...header} />}
          <View flex={1} backgroundColor={bare ? '$card' : '$page'} paddingBottom={footer ? 0 : bottomInset}>
            {scroll ? (
              <ScrollArea stage={stage} contentContainerStyle={{ flexGrow: 1 }}>
                <Column flexGrow={1} gap="$lg" paddingTop="$lg" paddingBottom={floating ? 96 : '$xl'}>
                  {children}
                </Column>
              </ScrollArea>
            ) : (
              children
            )}
            {floating && (
              <View
                position="absolute"
                left="$lg"
                right="$lg"
                bottom="$lg"
                marginBottom={footer ? 0 : bottomInset}
                alignItems="center"
                pointerEvents="box-none"
              >
                {floating}
              </View>
            )}
          </View>
          {footer && (
            // With large text, a foot that holds a notice can be taller than the window.
            <View maxHeight="60%" borderTopWidth={1} borderColor="$line" paddingBottom={bottomInset}>
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                <Column gap="$sm" paddingVertical="$md">
                  {footer}
                </Column>
              </ScrollView>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </ColumnWidth>
  );
}
