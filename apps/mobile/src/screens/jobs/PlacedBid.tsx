import type { Bid, JobDetail } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { formatSlot } from '@brickbid/domain/slots';
import { Button } from '@/components/button/Button';
import { ButtonRow } from '@/components/button/ButtonRow';
import { Section } from '@/components/card/Section';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { FactRow } from '@/components/list/FactRow';
import { AskFirstButton } from '@/components/overlay/AskFirstButton';
import { Small } from '@/components/text/Text';
import { ThreadLinks } from '@/screens/chat/ThreadLinks';
import { useWithdrawBid } from '@/services/jobs';
import { useMarket } from '@/services/market';
import { slotFault } from '@/validators/bid';
import { FeeRates } from './FeeRates';
import { JOB_HEADER, JobFacts, type JobProps } from './JobFacts';

function Standing({ job, bid }: { job: JobDetail; bid: Bid }) {
  const fault = slotFault(bid, job, useMarket());
  if (job.status === 'cancelled') return <Notice tone="warning">This order was cancelled.</Notice>;
  if (job.status === 'expired') return <Notice tone="warning">This order expired with no bid taken.</Notice>;
  if (bid.status === 'accepted') {
    return (
      <Notice tone="success" icon="trophy" title="You won this job">
        Its delivery has the address, the contact and how it stands.
      </Notice>
    );
  }
  if (bid.status === 'lost' && job.status !== 'awaiting_bids') {
    return <Notice>The client chose another bid.</Notice>;
  }
  if (job.obstacle) return <Notice tone="warning">{job.obstacle.message}</Notice>;
  if (fault) {
    return (
      <Notice tone="warning" title="The client can't accept this bid">
        {fault} Edit the bid to offer another.
      </Notice>
    );
  }
  return (
    <Notice tone="success" title="Your bid is in">
      You can edit or withdraw it until the client chooses.
    </Notice>
  );
}

function WithdrawButton({ jobId }: { jobId: string }) {
  const withdraw = useWithdrawBid(jobId);
  return (
    <AskFirstButton
      label="Withdraw"
      variant="secondary"
      danger
      title="Withdraw your bid?"
      message="The client will no longer see it. You can bid again while bidding is open."
      confirmLabel="Withdraw bid"
      cancelLabel="Keep bid"
      onConfirm={() => withdraw.mutate(undefined)}
      write={withdraw}
    />
  );
}

/** A job with the trucker's bid on it, and how that stands or ended. */
export function PlacedBid({ job, base, bid, onEdit }: JobProps & { bid: Bid; onEdit: () => void }) {
  const market = useMarket();
  const footer =
    bid.status === 'accepted' ? (
      <Button href={`/deliveries/${job.id}`}>Open delivery</Button>
    ) : (
      bid.status === 'active' && (
        <ButtonRow>
          <WithdrawButton jobId={job.id} />
          {!job.obstacle && <Button onPress={onEdit}>Edit bid</Button>}
        </ButtonRow>
      )
    );

  return (
    <Screen {...JOB_HEADER} subtitle={job.reference} footer={footer}>
      <Standing job={job} bid={bid} />
      <Section title="Your bid">
        <FactRow total label="Fee" value={formatMoney(bid.fee_minor, market)} />
        <FeeRates job={job} base={base} feeMinor={bid.fee_minor} />
        <FactRow label="Pickup slot" value={formatSlot(bid, market)} />
        {bid.note && <Small>{bid.note}</Small>}
      </Section>
      <ThreadLinks orderId={job.id} />
      <JobFacts job={job} base={base} />
    </Screen>
  );
}
