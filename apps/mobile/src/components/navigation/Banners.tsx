import type { Notification } from '@brickbid/domain/contract';
import { TOPIC_OF_KIND, type NotificationKind } from '@brickbid/domain/notifications';
import { SECOND } from '@brickbid/domain/time';
import { XStack, YStack } from '@tamagui/stacks';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '@/services/me';
import { useMarkRead } from '@/services/notifications';
import { pushGateway } from '@/services/push';
import { space } from '@/styles/tokens';
import { IconButton } from '../button/IconButton';
import { Tappable } from '../button/Tappable';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Icon } from '../icon/Icon';
import { useHeaderHeight } from '../layout/HeaderMeasure';
import { Small } from '../text/Text';
import { iconOf, linkOf } from './notification-links';

const SHOWN_FOR = 5 * SECOND;
/** Over the screen that these are about, a banner would only cover the same news. */
const SAID_BY_ITS_SCREEN: NotificationKind[] = [
  'message_new',
  'bid_new',
  'order_bid_accepted',
  'payment_succeeded',
  'payment_failed',
  'order_loading',
  'order_in_transit',
  'order_delivered',
];

/** Shows the newest notification for a moment, under the header and away from the buttons at the foot. */
export function Banners() {
  const me = useMe();
  const pathname = usePathname();
  const markRead = useMarkRead();
  const top = useSafeAreaInsets().top + useHeaderHeight() + space.sm;
  const [shown, setShown] = useState<Notification>();
  useAnnouncement(shown?.body);

  // Someone who has gone to a banner's screen by another way has no more use for it.
  const [lastPathname, setLastPathname] = useState(pathname);
  if (pathname !== lastPathname) {
    setLastPathname(pathname);
    if (shown && linkOf(shown, me.role) === pathname) setShown(undefined);
  }

  const receive = useEffectEvent((notification: Notification) => {
    const topic = TOPIC_OF_KIND[notification.kind];
    const isOnScreen =
      SAID_BY_ITS_SCREEN.includes(notification.kind) && pathname.startsWith(linkOf(notification, me.role));
    if (isOnScreen) {
      markRead.mutate({ ids: [notification.id] });
      if (shown?.order_id === notification.order_id) setShown(undefined);
    } else if (!me.muted_topics.includes(topic)) setShown(notification);
  });
  useEffect(() => pushGateway.onMessage((notification) => receive(notification)), []);

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [shown]);

  function open(notification: Notification) {
    setShown(undefined);
    markRead.mutate({ ids: [notification.id] });
    const link = linkOf(notification, me.role);
    if (link !== pathname) router.navigate(link);
  }

  return (
    <YStack aria-live="polite" position="absolute" top={top} left="$md" right="$md" pointerEvents="box-none">
      {shown && (
        <XStack
          testID="banner"
          alignSelf="center"
          alignItems="center"
          width="100%"
          maxWidth="$dialog"
          borderRadius="$panel"
          backgroundColor="$ink"
        >
          <Tappable
            flex={1}
            flexDirection="row"
            alignItems="center"
            gap="$md"
            minHeight="$target"
            padding="$md"
            paddingRight={0}
            onPress={() => open(shown)}
          >
            <Icon name={iconOf(shown)} color="brand" />
            <Small flex={1} color="$card" numberOfLines={3}>
              {shown.body}
            </Small>
          </Tappable>
          <IconButton
            icon="close"
            label="Dismiss"
            color="card"
            pressStyle={{ backgroundColor: '$inkPressed' }}
            onPress={() => setShown(undefined)}
          />
        </XStack>
      )}
    </YStack>
  );
}
