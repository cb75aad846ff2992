import type { Thread } from '@brickbid/domain/contract';
import { Section } from '@/components/card/Section';
import { Tag } from '@/components/feedback/Tag';
import { ListRow } from '@/components/list/ListRow';
import { useThreads } from '@/services/chat';
import { useUnsent } from '@/stores/chat';

function ThreadRow({ thread }: { thread: Thread }) {
  const unsent = useUnsent(thread).length;
  return (
    <ListRow
      icon="chatbubble-outline"
      title={thread.name === 'Client' ? 'Chat with the client' : `Chat with ${thread.name}`}
      subtitle={thread.closed ? `Read-only. ${thread.closed}` : undefined}
      bold={thread.unread > 0}
      href={`/chat/${thread.order_id}/${thread.trucker_id}`}
      trailing={
        thread.unread + unsent > 0 && (
          <>
            {thread.unread > 0 && <Tag tone="warning">{thread.unread} unread</Tag>}
            {unsent > 0 && <Tag tone="neutral">{unsent} not sent</Tag>}
          </>
        )
      }
    />
  );
}

/** The reader's conversations about an order. Draws nothing while there is nobody to talk to. */
export function ThreadLinks({ orderId }: { orderId: string }) {
  const { data: threads } = useThreads(orderId);
  if (!threads?.length) return null;
  return (
    <Section rows title="Messages">
      {threads.map((thread) => (
        <ThreadRow key={thread.trucker_id} thread={thread} />
      ))}
    </Section>
  );
}
