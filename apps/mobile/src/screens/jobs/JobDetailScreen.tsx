import type { JobDetail } from '@brickbid/domain/contract';
import { baseOf, type Point } from '@brickbid/domain/geo';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { Screen } from '@/components/layout/Screen';
import { useJob } from '@/services/jobs';
import { useMe } from '@/services/me';
import { BidForm } from './BidForm';
import { JOB_HEADER } from './JobFacts';
import { PlacedBid } from './PlacedBid';

export function JobDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { trucker } = useMe();
  const query = useJob(id);

  if (query.error?.refused) {
    return (
      <Screen {...JOB_HEADER}>
        <EmptyState
          icon="lock-closed-outline"
          title="This job isn't open to you"
          message="It has been taken or has closed, it lies outside your area, or you aren't taking jobs just now."
        >
          <Button onPress={() => router.dismissTo('/jobs')}>See open jobs</Button>
        </EmptyState>
      </Screen>
    );
  }
  return (
    <LoadedScreen {...JOB_HEADER} query={query}>
      {(job) => trucker && <OpenJob job={job} base={baseOf(trucker)} />}
    </LoadedScreen>
  );
}

function OpenJob({ job, base }: { job: JobDetail; base: Point }) {
  const [editing, setEditing] = useState(false);
  const bid = job.my_bid;
  const settled = bid && (job.obstacle !== null || (bid.status === 'active' && !editing));
  return settled ? (
    <PlacedBid job={job} base={base} bid={bid} onEdit={() => setEditing(true)} />
  ) : (
    <BidForm key={job.wanted_date} job={job} base={base} onClose={() => setEditing(false)} />
  );
}
