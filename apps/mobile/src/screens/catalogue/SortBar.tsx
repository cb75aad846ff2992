import { XStack, YStack } from '@tamagui/stacks';
import { memo } from 'react';
import { ChoiceChips } from '@/components/input/ChoiceChips';
import { Muted } from '@/components/text/Text';
import type { Sort } from './filters';

const SORTS: { value: Sort; label: string }[] = [
  { value: 'price', label: 'Price' },
  { value: 'cost_per_m2', label: 'Cost per m²' },
  { value: 'strength', label: 'Strength' },
];

export const SortBar = memo(function SortBar({
  sort,
  onChange,
}: {
  sort: Sort;
  onChange: (sort: Sort) => void;
}) {
  return (
    <XStack flexWrap="wrap" alignItems="center" gap="$sm">
      <Muted flexShrink={0} $narrow={{ display: 'none' }}>
        Sort by
      </Muted>
      <YStack flexShrink={1}>
        <ChoiceChips hideLabel label="Sort by" options={SORTS} value={sort} onChange={onChange} />
      </YStack>
    </XStack>
  );
});
