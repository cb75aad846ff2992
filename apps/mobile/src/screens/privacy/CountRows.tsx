import type { DataCount } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { XStack, YStack } from '@tamagui/stacks';
import { Body, Muted, Price } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { DATA_KINDS } from './data-kinds';

export function CountRows({ counts }: { counts: DataCount[] }) {
  const market = useMarket();
  return counts.map(({ kind, count }) => (
    <XStack key={kind} testID={`count-${kind}`} gap="$lg" alignItems="baseline">
      <YStack flex={1} gap="$xxs">
        <Body>{DATA_KINDS[kind].title}</Body>
        <Muted>{DATA_KINDS[kind].detail}</Muted>
      </YStack>
      <Price>{formatNumber(count, market)}</Price>
    </XStack>
  ));
}
