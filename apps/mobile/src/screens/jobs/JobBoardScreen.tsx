import { formatDate } from '@brickbid/domain/calendar';
import type { Job } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { countOf } from '@brickbid/domain/numbers';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Tag } from '@/components/feedback/Tag';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/list/PagedList';
import { Muted } from '@/components/text/Text';
import { useJobs } from '@/services/jobs';
import { useMarket } from '@/services/market';
import { useMe } from '@/services/me';
import { BoardClosed } from './BoardClosed';
import { formatKm, nearTown } from './job-figures';
import { JobCard } from './JobCard';

function OpenJob({ job }: { job: Job }) {
  const market = useMarket();
  const bid = job.my_bid?.status === 'active' ? job.my_bid : null;
  return (
    <JobCard
      job={job}
      href={`/jobs/${job.id}`}
      title={nearTown(job)}
      detail={formatDate(job.wanted_date, market)}
      figure={formatKm(job.distance_km ?? 0, market)}
      figureNote="from base"
    >
      <Tag>{countOf(job.truckloads, 'truckload')}</Tag>
      <Tag tone="info">{countOf(job.bid_count, 'bid')}</Tag>
      {bid && <Tag tone="success">You bid {formatMoney(bid.fee_minor, market)}</Tag>}
    </JobCard>
  );
}

function OpenJobs({ radiusKm }: { radiusKm: number }) {
  const query = useJobs();
  const hasJobs = Boolean(query.data?.pages[0]?.items.length);
  return (
    <PagedList
      query={query}
      renderItem={(job) => <OpenJob job={job} />}
      header={
        hasJobs && <Muted>Within {radiusKm} km of your base. Distances are straight-line estimates.</Muted>
      }
      empty={
        <EmptyState
          icon="briefcase-outline"
          title="No open jobs near you"
          message={`A new order within ${radiusKm} km of your base shows here as soon as it is posted.`}
        >
          <Button variant="outline" href="/profile/edit">
            Change service area
          </Button>
        </EmptyState>
      }
    />
  );
}

export function JobBoardScreen() {
  const { trucker, deletion_requested_at } = useMe();
  if (!trucker) return null;
  const leaving = deletion_requested_at !== null;
  const open = trucker.approval === 'approved' && trucker.available && !leaving;

  return (
    <Screen tab title="Job board" scroll={!open}>
      {open ? <OpenJobs radiusKm={trucker.radius_km} /> : <BoardClosed trucker={trucker} leaving={leaving} />}
    </Screen>
  );
}
