import type { PublicTrucker } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { Card, Divider } from '@/components/card/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { Beside } from '@/components/layout/Beside';
import { Column } from '@/components/layout/Column';
import { FactRow } from '@/components/list/FactRow';
import { PagedList } from '@/components/list/PagedList';
import { Avatar } from '@/components/media/Avatar';
import { Rating } from '@/components/media/Rating';
import { Heading, Muted } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { useReviews, useTrucker } from '@/services/reviews';
import { ReviewBody } from './ReviewBody';

function TrackRecord({ trucker }: { trucker: PublicTrucker }) {
  const market = useMarket();
  const { name, company, vehicle_type, capacity_bricks } = trucker;
  return (
    <Card>
      <Beside picture={<Avatar name={name} size={56} />}>
        <Heading>{name}</Heading>
        {company ? <Muted>{company}</Muted> : null}
        <Rating average={trucker.rating_avg} count={trucker.rating_count} />
      </Beside>
      <Divider />
      <FactRow label="Finished jobs" value={formatNumber(trucker.completed_jobs, market)} />
      <FactRow label="Cancellations" value={formatNumber(trucker.cancellations, market)} />
      {vehicle_type ? <FactRow label="Vehicle" value={vehicle_type} /> : null}
      {capacity_bricks ? (
        <FactRow label="One load" value={`${formatNumber(capacity_bricks, market)} bricks`} />
      ) : null}
    </Card>
  );
}

/** A trucker's figures over their reviews, newest first. */
export function Reputation({ truckerId }: { truckerId: string }) {
  const trucker = useTrucker(truckerId);
  const reviews = useReviews(truckerId);

  if (!trucker.data) {
    return (
      <Column flex={1} paddingTop="$lg">
        <QueryView query={trucker}>{() => null}</QueryView>
      </Column>
    );
  }
  return (
    <PagedList
      query={reviews}
      header={<TrackRecord trucker={trucker.data} />}
      empty={
        <EmptyState
          icon="star-outline"
          title="No reviews to show"
          message="Clients can rate each delivery once it has arrived."
        />
      }
      renderItem={(review) => (
        <Card gap="$sm">
          <ReviewBody review={review} />
          <Muted>{review.client_name}</Muted>
        </Card>
      )}
    />
  );
}
