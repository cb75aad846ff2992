import type { Job } from '@brickbid/domain/contract';
import type { Point } from '@brickbid/domain/geo';
import { formatMoney, moneyRate } from '@brickbid/domain/money';
import { XStack, YStack } from '@tamagui/stacks';
import { Body, Caption } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { wholeJobKm } from './job-figures';

function Rate({ label, minor }: { label: string; minor: number | null }) {
  const market = useMarket();
  return (
    <YStack
      flexGrow={1}
      minWidth="40%"
      maxWidth="100%"
      padding="$md"
      borderRadius="$control"
      backgroundColor="$page"
    >
      <Body bold>{minor === null ? '–' : formatMoney(minor, market)}</Body>
      <Caption>{label}</Caption>
    </YStack>
  );
}

/** A fee as a trucker judges it. Null while there is no fee to read. */
export function FeeRates({ job, base, feeMinor }: { job: Job; base: Point; feeMinor: number | null }) {
  const tenthsOfKm = Math.round(wholeJobKm(job, base) * 10);
  const rate = (times: number, over: number) => (feeMinor && over ? moneyRate(feeMinor, times, over) : null);
  return (
    <XStack flexWrap="wrap" gap="$sm">
      <Rate label="per load" minor={rate(1, job.truckloads)} />
      <Rate label={job.truckloads > 1 ? 'per km, all loads' : 'per km'} minor={rate(10, tenthsOfKm)} />
    </XStack>
  );
}
