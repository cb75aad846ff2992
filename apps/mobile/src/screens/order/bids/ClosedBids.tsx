import type { ListedBid } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { Section } from '@/components/card/Section';
import { TruckerRow } from '@/components/order/TruckerRow';
import { Muted, Price } from '@/components/text/Text';
import { useMarket } from '@/services/market';

export function whyClosed(bid: ListedBid | undefined): string {
  if (!bid || bid.status === 'withdrawn') return 'The trucker has withdrawn this bid.';
  if (bid.status === 'lost') return 'Lost: not chosen.';
  return bid.obstacle?.message ?? 'Bidding has closed.';
}

export function ClosedBids({ title, bids }: { title: string; bids: ListedBid[] }) {
  const market = useMarket();
  if (bids.length === 0) return null;
  return (
    <Section rows title={title}>
      {bids.map((bid) => (
        <TruckerRow
          key={bid.id}
          dimmed
          trucker={bid.trucker}
          trailing={<Price color="$muted">{formatMoney(bid.fee_minor, market)}</Price>}
        >
          <Muted>{whyClosed(bid)}</Muted>
        </TruckerRow>
      ))}
    </Section>
  );
}
