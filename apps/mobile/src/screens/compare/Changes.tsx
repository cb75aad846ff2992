import { formatMoney } from '@brickbid/domain/money';
import { Notice } from '@/components/feedback/Notice';
import { OFFLINE_MESSAGE } from '@/services/api-error';
import { useMarket } from '@/services/market';
import type { Comparison } from './useComparison';

/** What has happened to each product since it was chosen. */
export function Changes({ comparison: { chosen, queries, remove, replace } }: { comparison: Comparison }) {
  const market = useMarket();

  return queries.map(({ id, data: product, error, isPaused, refetch }, at) => {
    const removal = { label: 'Remove it', onPress: () => remove(id) };
    const earlier = chosen[at]?.unit_price_minor;

    if (!product) {
      if (!error && !isPaused) return null;
      const action = error?.refused ? removal : { label: 'Try again', onPress: () => void refetch() };
      return (
        <Notice key={id} tone="warning" title="One of the bricks can't be shown" action={action}>
          {error?.message ?? OFFLINE_MESSAGE}
        </Notice>
      );
    }
    if (!product.active) {
      return (
        <Notice key={id} tone="warning" action={removal}>
          {product.name} is no longer on sale.
        </Notice>
      );
    }
    if (earlier === undefined || earlier === product.unit_price_minor) return null;
    return (
      <Notice key={id} tone="warning" action={{ label: 'Got it', onPress: () => replace(id, product) }}>
        The price of {product.name} has changed from {formatMoney(earlier, market)} to{' '}
        {formatMoney(product.unit_price_minor, market)}.
      </Notice>
    );
  });
}
