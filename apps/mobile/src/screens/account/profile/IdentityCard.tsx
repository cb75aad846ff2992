import type { User } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { XStack } from '@tamagui/stacks';
import { Card, Divider } from '@/components/card/Card';
import { Tag } from '@/components/feedback/Tag';
import { Beside } from '@/components/layout/Beside';
import { IconRow } from '@/components/list/IconRow';
import { Avatar } from '@/components/media/Avatar';
import { Heading, Muted } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { ROLE_LABELS } from '../role-labels';

const APPROVAL_TAGS = {
  pending: { tone: 'warning', children: 'Pending' },
  approved: { tone: 'success', children: 'Approved' },
  rejected: { tone: 'danger', children: 'Not approved' },
} as const;

export function IdentityCard({ me }: { me: User }) {
  const market = useMarket();
  const { trucker } = me;
  const name = me.name ?? me.email;

  return (
    <Card>
      <Beside picture={<Avatar name={name} size={60} />}>
        <Heading>{name}</Heading>
        {me.company ? <Muted>{me.company}</Muted> : null}
        <XStack flexWrap="wrap" gap="$xs">
          {me.role && <Tag tone="info">{ROLE_LABELS[me.role]}</Tag>}
          {trucker && <Tag {...APPROVAL_TAGS[trucker.approval]} />}
        </XStack>
      </Beside>
      <Divider />
      <IconRow icon="mail-outline" title={me.email} />
      {me.phone ? <IconRow icon="call-outline" title={me.phone} /> : null}
      {trucker && (
        <>
          <IconRow
            icon="bus-outline"
            title={trucker.vehicle_type}
            subtitle={`${trucker.plate} · ${formatNumber(trucker.capacity_bricks, market)} bricks a load`}
          />
          <IconRow icon="locate-outline" title={`Within ${trucker.radius_km} km of your base`} />
        </>
      )}
    </Card>
  );
}
