import { formatFullDate } from '@brickbid/domain/calendar';
import type { Review } from '@brickbid/domain/contract';
import { XStack } from '@tamagui/stacks';
import { Body, Muted } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { Stars } from './Stars';

export function ReviewBody({ review }: { review: Pick<Review, 'stars' | 'text' | 'at'> }) {
  const market = useMarket();
  return (
    <>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap="$md">
        <Stars count={review.stars} />
        <Muted>{formatFullDate(review.at, market)}</Muted>
      </XStack>
      {review.text ? <Body>{review.text}</Body> : null}
    </>
  );
}
