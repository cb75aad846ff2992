import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { useMarkThreadRead, useThreads } from '@/services/chat';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

export function ChatScreen() {
  const { orderId, truckerId } = useLocalSearchParams<{ orderId: string; truckerId: string }>();
  const key = { order_id: orderId, trucker_id: truckerId };
  const { data: threads, dataUpdatedAt, error, isPending } = useThreads(orderId);
  const thread = threads?.find(({ trucker_id }) => trucker_id === truckerId);
  const { mutate: markRead } = useMarkThreadRead(key);

  const hasSeenNews = useIsFocused() && Boolean(thread?.unread);
  // After every read, since a message that arrives meanwhile can leave the count as it was.
  useEffect(() => {
    if (hasSeenNews) markRead();
  }, [hasSeenNews, dataUpdatedAt, markRead]);

  // While the server can't be asked, writing is allowed: a message that it then refuses is kept.
  const missing = error ? error.refused : !isPending && !thread;
  const footer = thread?.closed ? (
    <Notice icon="lock-closed-outline" title="This chat is read-only">
      {thread.closed}
    </Notice>
  ) : (
    !missing && <Composer thread={key} />
  );

  return (
    <Screen
      title={thread?.name ?? 'Chat'}
      subtitle={thread && `Order ${thread.order_reference}`}
      back="/"
      scroll={false}
      footer={footer}
    >
      <MessageList thread={key} />
    </Screen>
  );
}
