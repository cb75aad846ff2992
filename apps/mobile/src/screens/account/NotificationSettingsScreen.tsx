import { NOTIFICATION_TOPICS, type NotificationTopic } from '@brickbid/domain/notifications';
import type { Role } from '@brickbid/domain/vocabulary';
import { RowGroup } from '@/components/card/RowGroup';
import { Notice } from '@/components/feedback/Notice';
import { SwitchRow } from '@/components/input/SwitchRow';
import { Screen } from '@/components/layout/Screen';
import { Muted } from '@/components/text/Text';
import { useMe, useUpdateMe } from '@/services/me';

/** Each topic, described to the roles that are ever sent it. */
const TOPICS: Record<NotificationTopic, { label: string } & Partial<Record<Role, string>>> = {
  jobs: { label: 'New jobs', trucker: 'Orders posted in your service area' },
  bids: {
    label: 'Bids',
    client: 'New and changed bids on your orders',
    trucker: 'Whether your bids were chosen',
  },
  payments: { label: 'Payments', client: 'Payment results and refunds' },
  status: {
    label: 'Order updates',
    client: 'Each step of a delivery',
    trucker: 'Jobs paid for, completed or cancelled',
    operator: 'Reported problems',
  },
  messages: { label: 'Messages', client: 'Chat from truckers', trucker: 'Chat from clients' },
  reviews: { label: 'Reviews', trucker: 'Ratings that you receive' },
  account: {
    label: 'Accounts',
    trucker: 'Your approval',
    operator: 'Trucker applications and deletion requests',
  },
};

export function NotificationSettingsScreen() {
  const { role, muted_topics } = useMe();
  const update = useUpdateMe();
  const muted = (update.isPending && update.variables.muted_topics) || muted_topics;

  function choose(topic: NotificationTopic, wanted: boolean) {
    const others = muted.filter((other) => other !== topic);
    update.mutate({ muted_topics: wanted ? others : [...others, topic] });
  }

  return (
    <Screen title="Notification settings" back="/profile">
      <Muted>Choose what shows as a banner. Everything is still listed under Notifications.</Muted>
      {update.error && <Notice tone="danger">{update.error.message}</Notice>}
      <RowGroup>
        {NOTIFICATION_TOPICS.filter((topic) => role && TOPICS[topic][role]).map((topic) => (
          <SwitchRow
            key={topic}
            padded
            label={TOPICS[topic].label}
            description={role ? TOPICS[topic][role] : undefined}
            checked={!muted.includes(topic)}
            onChange={(wanted) => choose(topic, wanted)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
