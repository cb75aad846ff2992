import { Icon } from '../icon/Icon';
import { Muted, Small } from '../text/Text';
import { Figure } from './Figure';

interface RatingProps {
  average: number | null;
  /** Left out for the stars of a single review. */
  count?: number;
}

export function Rating({ average, count }: RatingProps) {
  if (average === null || count === 0) {
    return (
      <Figure flexDirection="row" label="New, no ratings yet" alignItems="center" gap="$xs">
        <Icon name="star-outline" size={14} color="muted" />
        <Muted>New</Muted>
      </Figure>
    );
  }

  const stars = average.toFixed(1);
  const basis = count ? `, ${count} ${count === 1 ? 'rating' : 'ratings'}` : '';
  return (
    <Figure flexDirection="row" label={`Rated ${stars} out of 5${basis}`} alignItems="center" gap="$xs">
      <Icon name="star" size={14} color="accent" />
      <Small>{stars}</Small>
      {count ? <Muted>({count})</Muted> : null}
    </Figure>
  );
}
