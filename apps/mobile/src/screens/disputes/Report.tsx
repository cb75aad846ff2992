import { formatDateTime } from '@brickbid/domain/calendar';
import type { Dispute } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { XStack, YStack } from '@tamagui/stacks';
import type { PropsWithChildren } from 'react';
import { Card } from '@/components/card/Card';
import { Tag } from '@/components/feedback/Tag';
import { Body, Muted, Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';

interface ReportProps extends PropsWithChildren {
  dispute: Dispute;
  title: string;
}

/** A reported problem and, once it is closed, the operator's answer. */
export function Report({ dispute, title, children }: ReportProps) {
  const market = useMarket();
  const { text, note, refund_minor, opened_at, closed_at } = dispute;
  return (
    <Card>
      <XStack alignItems="flex-start" gap="$md">
        <YStack flex={1} gap="$xxs">
          <Body bold>{title}</Body>
          <Muted>{formatDateTime(opened_at, market)}</Muted>
        </YStack>
        <Tag tone={closed_at ? 'neutral' : 'warning'}>{closed_at ? 'Closed' : 'Open'}</Tag>
      </XStack>
      {text ? <Body>{text}</Body> : <Muted>The description has been erased.</Muted>}
      {closed_at && (
        <YStack gap="$xs" padding="$md" borderRadius="$control" backgroundColor="$page">
          <Muted>The operator&apos;s answer, {formatDateTime(closed_at, market)}</Muted>
          {note ? <Body>{note}</Body> : <Muted>Its words have been erased.</Muted>}
          {refund_minor > 0 && <Small bold>{formatMoney(refund_minor, market)} refunded to the client</Small>}
        </YStack>
      )}
      {children}
    </Card>
  );
}
