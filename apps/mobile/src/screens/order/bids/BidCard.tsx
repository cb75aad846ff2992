import type { ListedBid, OrderDetail } from '@brickbid/domain/contract';
import { formatMoney, moneyRate } from '@brickbid/domain/money';
import { countOf, formatNumber } from '@brickbid/domain/numbers';
import { formatSlot } from '@brickbid/domain/slots';
import { XStack, YStack } from '@tamagui/stacks';
import { Button } from '@/components/button/Button';
import { Card, Divider } from '@/components/card/Card';
import { Tag } from '@/components/feedback/Tag';
import { Icon, type IconName } from '@/components/icon/Icon';
import { TruckerRow } from '@/components/order/TruckerRow';
import { Caption, Price, Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import type { Tone } from '@/styles/tokens';
import { withBid } from './bid-price';
import { whyClosed } from './ClosedBids';
import type { Mark, Standing } from './marks';

const MARK_TONES: Record<Mark, Tone> = { Cheapest: 'success', 'Best rated': 'warning', Earliest: 'info' };
const RATE_PER = 1000;

interface BidCardProps {
  order: OrderDetail;
  bid: ListedBid;
  standing: Standing;
  onAccept: () => void;
}

/** Keeps its height when its marks change or it closes, so that the cards under it stay put. */
export function BidCard({ order, bid, standing, onAccept }: BidCardProps) {
  const market = useMarket();
  const money = (minor: number) => formatMoney(minor, market);
  const total = withBid(order, bid).total_minor;
  const haul = [bid.trucker.vehicle_type, bid.truckloads && countOf(bid.truckloads, 'truckload')];

  return (
    <Card flush role="listitem" testID="bid">
      <XStack flexWrap="wrap" gap="$xs" paddingHorizontal="$lg" paddingTop="$md">
        {!bid.available && <Tag icon="ban-outline">Can’t be taken</Tag>}
        {bid.available && standing.isAlone && <Tag>Only bid so far</Tag>}
        {bid.available && standing.overCheapest > 0 && <Tag>{money(standing.overCheapest)} more</Tag>}
        {standing.marks.map((mark) => (
          <Tag key={mark} tone={MARK_TONES[mark]}>
            {mark}
          </Tag>
        ))}
      </XStack>
      <TruckerRow
        trucker={bid.trucker}
        dimmed={!bid.available}
        trailing={
          <>
            <Price large color={bid.available ? '$ink' : '$muted'} $narrow={{ fontSize: '$body' }}>
              {money(bid.fee_minor)}
            </Price>
            <Caption>delivery</Caption>
          </>
        }
      />
      <YStack gap="$md" paddingHorizontal="$lg" paddingBottom="$md">
        <YStack gap="$xs">
          <Fact icon="time-outline" text={formatSlot(bid, market)} />
          <Fact icon="bus-outline" text={haul.filter(Boolean).join(' · ')} />
          <Fact icon="chatbubble-outline" text={bid.note} />
        </YStack>
        <Divider />
        {bid.available ? (
          <XStack flexWrap="wrap" alignItems="center" justifyContent="flex-end" gap="$sm">
            <YStack flexGrow={1} flexShrink={1}>
              <Small bold>{money(total)} delivered</Small>
              <Caption>
                {money(moneyRate(total, RATE_PER, order.quantity))} per {formatNumber(RATE_PER, market)}
              </Caption>
            </YStack>
            <Button
              small
              variant={standing.overCheapest === 0 ? 'primary' : 'outline'}
              aria-label={`Accept ${money(bid.fee_minor)} from ${bid.trucker.name}`}
              disabled={!order.actions.includes('accept')}
              onPress={onAccept}
            >
              Accept
            </Button>
          </XStack>
        ) : (
          <XStack minHeight="$target" alignItems="center">
            <Small color="$muted">{whyClosed(bid)}</Small>
          </XStack>
        )}
      </YStack>
    </Card>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string | null }) {
  if (!text) return null;
  return (
    <XStack gap="$sm">
      <Icon name={icon} size={18} color="muted" />
      <Small flex={1}>{text}</Small>
    </XStack>
  );
}
