import { formatDateTime } from '@brickbid/domain/calendar';
import type { Notification } from '@brickbid/domain/contract';
import { router } from 'expo-router';
import { IconButton } from '@/components/button/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { IconDisc } from '@/components/icon/IconDisc';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/list/ListRow';
import { PagedList } from '@/components/list/PagedList';
import { iconOf, linkOf } from '@/components/navigation/notification-links';
import { Caption } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { useMe } from '@/services/me';
import { useMarkRead, useNotifications, useUnreadCount } from '@/services/notifications';

function NotificationRow({ notification }: { notification: Notification }) {
  const { id, body, read, at } = notification;
  const market = useMarket();
  const { role } = useMe();
  const markRead = useMarkRead();

  function open() {
    if (!read) markRead.mutate({ ids: [id] });
    router.navigate(linkOf(notification, role));
  }

  return (
    <ListRow
      title={body}
      dimmed={read}
      leading={<IconDisc icon={iconOf(notification)} tone={read ? 'neutral' : 'success'} size={40} />}
      onPress={open}
    >
      <Caption>
        {!read && (
          <Caption bold color="$brandText">
            {'Unread · '}
          </Caption>
        )}
        {formatDateTime(at, market)}
      </Caption>
    </ListRow>
  );
}

export function NotificationsScreen() {
  const notifications = useNotifications();
  const unread = useUnreadCount();
  const markAll = useMarkRead();

  return (
    <Screen
      tab
      scroll={false}
      title="Notifications"
      right={
        unread > 0 && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            color="brandText"
            disabled={markAll.isPending}
            onPress={() => markAll.mutate({})}
          />
        )
      }
    >
      <PagedList
        query={notifications}
        header={markAll.error ? <Notice tone="danger">{markAll.error.message}</Notice> : undefined}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            message="News of orders, bids and messages will show here."
          />
        }
      />
    </Screen>
  );
}
