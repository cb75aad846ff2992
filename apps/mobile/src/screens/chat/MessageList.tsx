import { dateAt } from '@brickbid/domain/calendar';
import type { Message } from '@brickbid/domain/contract';
import { YStack } from '@tamagui/stacks';
import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { Column, useColumnStyle } from '@/components/layout/Column';
import { ScrollArea, scrollBehaviour } from '@/components/layout/ScrollArea';
import { useMessages } from '@/services/chat';
import { useMarket } from '@/services/market';
import { useUnsent, type ThreadKey, type UnsentMessage } from '@/stores/chat';
import { space } from '@/styles/tokens';
import { SentBubble, UnsentBubble } from './Bubble';

type MessagesQuery = ReturnType<typeof useMessages>;

function EarlierMessages({ query }: { query: MessagesQuery }) {
  if (!query.hasNextPage) return null;
  return (
    <YStack gap="$sm">
      {query.isFetchNextPageError && <Notice tone="danger">{query.error.message}</Notice>}
      <Button
        small
        variant="quiet"
        loading={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      >
        Show earlier messages
      </Button>
    </YStack>
  );
}

/** Inverted, so that the newest message stays by the composer as messages arrive and the keyboard opens. */
export function MessageList({ thread }: { thread: ThreadKey }) {
  const { time_zone } = useMarket();
  const column = useColumnStyle();
  const list = useRef<FlatList<Message | UnsentMessage>>(null);
  const query = useMessages(thread);
  const sent = query.data?.pages.flatMap((page) => page.items.slice().reverse()) ?? [];
  // When a reply is lost, the server has a message that the outbox still holds.
  const unsent = useUnsent(thread).filter(({ id }) => !sent.some((message) => message.id === id));
  const newestFirst = [...unsent.reverse(), ...sent];

  const lastWritten = unsent[0]?.id;
  useEffect(() => {
    if (lastWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [lastWritten]);

  function startsDay(message: Message): boolean {
    const before = sent[sent.indexOf(message) + 1];
    return !before || dateAt(before.at, time_zone) !== dateAt(message.at, time_zone);
  }

  if (newestFirst.length === 0) {
    return (
      <ScrollArea contentContainerStyle={{ flexGrow: 1 }}>
        <Column flexGrow={1} paddingVertical="$lg">
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="chatbubbles-outline"
                title="No messages yet"
                message="Only the two of you can read this chat."
              />
            )}
          </QueryView>
        </Column>
      </ScrollArea>
    );
  }
  return (
    <FlatList
      {...scrollBehaviour}
      inverted
      ref={list}
      data={newestFirst}
      initialNumToRender={20}
      keyboardDismissMode="interactive"
      contentContainerStyle={[column, { paddingVertical: space.md }]}
      ListFooterComponent={<EarlierMessages query={query} />}
      renderItem={({ item }) =>
        'at' in item ? (
          <SentBubble message={item} startsDay={startsDay(item)} />
        ) : (
          <UnsentBubble message={item} />
        )
      }
    />
  );
}
