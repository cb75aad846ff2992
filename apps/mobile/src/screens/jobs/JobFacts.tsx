import { formatDate } from '@brickbid/domain/calendar';
import type { JobDetail } from '@brickbid/domain/contract';
import type { Point } from '@brickbid/domain/geo';
import { formatDuration, msBetween } from '@brickbid/domain/time';
import { FactRow } from '@/components/list/FactRow';
import { useMarket, useNow } from '@/services/market';
import { LoadCard } from './LoadCard';
import { RouteCard } from './RouteCard';

export interface JobProps {
  job: JobDetail;
  base: Point;
}

export const JOB_HEADER = { title: 'Job detail', back: '/jobs' };

function Bidding({ job }: { job: JobDetail }) {
  const left = msBetween(useNow(), job.bid_deadline);
  if (job.status !== 'awaiting_bids' || left <= 0) return null;
  return (
    <>
      <FactRow label="Bidding closes in" value={formatDuration(left)} />
      <FactRow label="Bids so far" value={String(job.bid_count)} />
    </>
  );
}

/** All that a bidder may know of the job. */
export function JobFacts({ job, base }: JobProps) {
  const market = useMarket();
  return (
    <>
      <LoadCard job={job}>
        <FactRow label="Wanted on" value={formatDate(job.wanted_date, market)} />
        <Bidding job={job} />
      </LoadCard>
      <RouteCard job={job} base={base} />
    </>
  );
}
