import { formatDateTime } from '@brickbid/domain/calendar';
import type { OrderDetail } from '@brickbid/domain/contract';
import { XStack, YStack } from '@tamagui/stacks';
import { useState, type PropsWithChildren } from 'react';
import { useMarket } from '@/services/market';
import { space } from '@/styles/tokens';
import { Tappable } from '../button/Tappable';
import { Card } from '../card/Card';
import { Icon } from '../icon/Icon';
import { Muted, Small } from '../text/Text';
import { StatusTag } from './StatusTag';
import { historyOf, stagesOf } from './timeline/stages';
import { Track } from './timeline/Track';

/** Where the order stands, with its whole history a tap away. Children go under the track. */
export function OrderTimeline({ order, children }: PropsWithChildren<{ order: OrderDetail }>) {
  const [open, setOpen] = useState(false);
  return (
    <Card testID="timeline">
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" marginVertical={-space.sm}>
        <StatusTag status={order.status} />
        <Tappable
          aria-expanded={open}
          flexDirection="row"
          alignItems="center"
          gap="$xs"
          minHeight="$target"
          onPress={() => setOpen(!open)}
        >
          <Small color="$brandText">History</Small>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="brandText" />
        </Tappable>
      </XStack>
      <Track stages={stagesOf(order)} status={order.status} />
      {open && <History order={order} />}
      {children}
    </Card>
  );
}

function History({ order }: { order: OrderDetail }) {
  const market = useMarket();
  return (
    <YStack role="list" aria-label="History" gap="$sm">
      {historyOf(order).map(({ label, at }, index) => (
        <XStack key={index} role="listitem" gap="$sm">
          <Icon name={at ? 'checkmark-circle' : 'radio-button-off'} color={at ? 'brandText' : 'outline'} />
          <XStack flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="$md">
            <Small color={at ? '$ink' : '$muted'}>{label}</Small>
            <Muted>{at ? formatDateTime(at, market) : 'To come'}</Muted>
          </XStack>
        </XStack>
      ))}
    </YStack>
  );
}
