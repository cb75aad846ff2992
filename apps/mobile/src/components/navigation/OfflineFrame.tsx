import { XStack, YStack } from '@tamagui/stacks';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { OFFLINE_MESSAGE } from '@/services/api-error';
import { useOnline } from '@/services/connection';
import { Icon } from '../icon/Icon';
import { TopOffset } from '../layout/TopOffset';
import { Caption } from '../text/Text';

/** Puts a slim strip above the app while there is no connection. */
export function OfflineFrame({ children }: PropsWithChildren) {
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const [stripHeight, setStripHeight] = useState(0);
  // The strip clears the status bar, so the screens under it need not.
  const insetsLeft = useMemo(() => (online ? insets : { ...insets, top: 0 }), [online, insets]);

  return (
    <YStack flex={1}>
      {!online && (
        <YStack
          role="status"
          testID="offline-strip"
          paddingTop={insets.top}
          backgroundColor="$accentSoft"
          onLayout={({ nativeEvent }) => setStripHeight(nativeEvent.layout.height)}
        >
          <XStack justifyContent="center" alignItems="center" gap="$sm" padding="$xs">
            <Icon name="cloud-offline-outline" size={16} color="accentText" />
            <Caption bold color="$accentText">
              {OFFLINE_MESSAGE}
            </Caption>
          </XStack>
        </YStack>
      )}
      <SafeAreaInsetsContext value={insetsLeft}>
        <TopOffset value={online ? 0 : stripHeight}>{children}</TopOffset>
      </SafeAreaInsetsContext>
    </YStack>
  );
}
