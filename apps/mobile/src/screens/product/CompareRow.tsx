import type { Product } from '@brickbid/domain/contract';
import { XStack } from '@tamagui/stacks';
import { Button } from '@/components/button/Button';
import { Checkbox } from '@/components/input/Checkbox';
import { useTicks } from '@/stores/ticks';
import { useTicking } from '../catalogue/useTicking';
import { compareLink } from '../compare/compare-link';

export function CompareRow({ product }: { product: Product }) {
  const { ticks } = useTicks();
  const { toggle, explanation } = useTicking();
  return (
    <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" marginVertical={-8}>
      <Checkbox
        label="Add to compare"
        checked={ticks.some(({ id }) => id === product.id)}
        onChange={() => toggle(product)}
      />
      {ticks.length > 0 && (
        <Button small variant="quiet" marginRight={-12} href={compareLink(ticks)}>
          Compare {ticks.length}
        </Button>
      )}
      {explanation}
    </XStack>
  );
}
