import type { ListedBid, OrderDetail } from '@brickbid/domain/contract';
import { countOf } from '@brickbid/domain/numbers';
import { XStack } from '@tamagui/stacks';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { Section } from '@/components/card/Section';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NoTruckersNotice } from '@/components/order/NoTruckersNotice';
import { Muted } from '@/components/text/Text';
import { space } from '@/styles/tokens';
import { AcceptDialog } from './AcceptDialog';
import { BidCard } from './BidCard';
import { ClosedBids } from './ClosedBids';
import { standingOf } from './marks';
import { useSteadyRows } from './useSteadyRows';

export function BidList({ order, bids }: { order: OrderDetail; bids: ListedBid[] }) {
  const { rows, isSorted, sort, touchHandlers } = useSteadyRows(bids);
  const [chosen, setChosen] = useState<ListedBid>();
  const others = bids.filter((bid) => !rows.some(({ id }) => id === bid.id));
  const openCount = rows.filter((row) => row.available).length;

  const sorting = (
    <XStack minHeight="$target" alignItems="center" marginVertical={-space.sm}>
      {isSorted ? (
        <Muted>Lowest fee first</Muted>
      ) : (
        <Button small variant="quiet" icon="swap-vertical-outline" onPress={sort}>
          Sort by fee
        </Button>
      )}
    </XStack>
  );

  return (
    <>
      {rows.length === 0 ? (
        <NoBids truckersNearby={order.truckers_nearby} />
      ) : (
        <Section plain title={countOf(openCount, 'bid')} right={sorting}>
          <View role="list" aria-label="Bids" style={{ gap: space.sm }} {...touchHandlers}>
            {rows.map((bid) => (
              <BidCard
                key={bid.id}
                order={order}
                bid={bid}
                standing={standingOf(bid, bids)}
                onAccept={() => setChosen(bid)}
              />
            ))}
          </View>
        </Section>
      )}
      <ClosedBids title="Can’t be taken" bids={others} />
      {chosen && (
        <AcceptDialog
          order={order}
          bid={chosen}
          latest={bids.find(({ id }) => id === chosen.id)}
          onReview={setChosen}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}

function NoBids({ truckersNearby }: { truckersNearby: boolean | null }) {
  if (truckersNearby === false) return <NoTruckersNotice />;
  return (
    <Card>
      <EmptyState
        icon="pricetags-outline"
        title="No bids to choose from yet."
        message="Truckers near the site have been told. Their bids appear here as they come."
      />
    </Card>
  );
}
