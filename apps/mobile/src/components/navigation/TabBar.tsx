import { useMedia, View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useQueryClient } from '@tanstack/react-query';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '@/services/notifications';
import { useSession } from '@/stores/session';
import { growsLess } from '@/styles/fonts';
import { Tappable } from '../button/Tappable';
import { Badge } from '../feedback/Badge';
import { Icon } from '../icon/Icon';
import { Caption } from '../text/Text';
import { mayOpen, standingOf } from './access';
import { TABS } from './tabs';

const TABS_THAT_ALWAYS_FIT = 5;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const standing = useSession(({ session }) => standingOf(session));
  const client = useQueryClient();
  const unread = useUnreadCount();
  const insets = useSafeAreaInsets();
  const tabs = TABS.filter(({ route }) => mayOpen(route, standing) && state.routeNames.includes(route));
  const crowded = useMedia().narrow && tabs.length > TABS_THAT_ALWAYS_FIT;

  return (
    <View
      role="navigation"
      aria-label="Main"
      paddingBottom={insets.bottom}
      borderTopWidth={1}
      borderColor="$line"
      backgroundColor="$card"
    >
      {/* With very large text the tabs wrap, so that no label is cut. */}
      <XStack role="tablist" flexWrap="wrap" alignSelf="center" width="100%" maxWidth="$column">
        {tabs.map((tab) => {
          const active = state.routes[state.index]?.name === tab.route;
          const label = (crowded && tab.shortLabel) || tab.label;
          const count = tab.route === 'notifications' ? unread : 0;
          return (
            <Tappable
              key={tab.route}
              role="tab"
              aria-selected={active}
              aria-label={count > 0 ? `${label}, ${count} unread` : label}
              flexGrow={1}
              alignItems="center"
              gap="$xxs"
              minWidth="$target"
              paddingHorizontal="$xxs"
              paddingTop="$sm"
              paddingBottom={6}
              outlineOffset={-2}
              onPress={() => {
                navigation.navigate(tab.route);
                void client.invalidateQueries({ queryKey: tab.shows }, { cancelRefetch: false });
              }}
            >
              <Icon
                name={active ? tab.activeIcon : tab.icon}
                size={24}
                color={active ? 'brandText' : 'muted'}
              />
              <Caption {...growsLess('caption')} color={active ? '$brandText' : '$muted'}>
                {label}
              </Caption>
              <View position="absolute" top={3} left="50%" marginLeft={3}>
                <Badge count={count} />
              </View>
            </Tappable>
          );
        })}
      </XStack>
    </View>
  );
}
