import type { OwnBid } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { formatSlot } from '@brickbid/domain/slots';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Tag } from '@/components/feedback/Tag';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/list/PagedList';
import { useOwnBids } from '@/services/jobs';
import { useMarket } from '@/services/market';
import type { Tone } from '@/styles/tokens';
import { nearTown } from './job-figures';
import { JobCard } from './JobCard';

const OUTCOMES: Record<OwnBid['outcome'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'info' },
  won: { label: 'Won', tone: 'success' },
  not_chosen: { label: 'Lost to another bid', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  you_cancelled: { label: 'You cancelled', tone: 'danger' },
  expired: { label: 'Order expired', tone: 'neutral' },
  cancelled: { label: 'Order cancelled', tone: 'neutral' },
};

function BidRow({ bid }: { bid: OwnBid }) {
  const market = useMarket();
  const { label, tone } = OUTCOMES[bid.outcome];
  const reopened = bid.outcome === 'not_chosen' && bid.job.status === 'awaiting_bids';
  return (
    <JobCard
      job={bid.job}
      href={`/${bid.status === 'accepted' ? 'deliveries' : 'jobs'}/${bid.order_id}`}
      // The town goes when the client is erased.
      title={bid.job.site_town ? nearTown(bid.job) : `Job ${bid.job.reference}`}
      detail={formatSlot(bid, market)}
      figure={formatMoney(bid.fee_minor, market)}
    >
      <Tag tone={tone}>{label}</Tag>
      {reopened && <Tag tone="warning">Open for bids again</Tag>}
    </JobCard>
  );
}

export function MyBidsScreen() {
  return (
    <Screen tab title="My bids" scroll={false}>
      <PagedList
        query={useOwnBids()}
        renderItem={(bid) => <BidRow bid={bid} />}
        empty={
          <EmptyState
            icon="pricetag-outline"
            title="No bids yet"
            message="Your bids show here, with how each ended."
          >
            <Button href="/jobs">Find a job</Button>
          </EmptyState>
        }
      />
    </Screen>
  );
}
