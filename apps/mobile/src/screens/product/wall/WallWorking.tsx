import { formatNumber } from '@brickbid/domain/numbers';
import type { WallEstimate, WallPlan } from '@brickbid/domain/wall';
import { YStack } from '@tamagui/stacks';
import { memo } from 'react';
import { FactRow } from '@/components/list/FactRow';
import { useMarket } from '@/services/market';

export const WallWorking = memo(function WallWorking({
  plan,
  estimate,
}: {
  plan: WallPlan;
  estimate: WallEstimate;
}) {
  const market = useMarket();
  const figure = (value: number) => formatNumber(value, market, 2);
  const skins = plan.skins > 1 ? ` × ${plan.skins} skins` : '';

  return (
    <YStack
      role="group"
      aria-label="Working"
      gap={6}
      padding="$md"
      borderRadius="$control"
      backgroundColor="$brandSoft"
    >
      <FactRow label={plan.walls.length > 1 ? 'Walls' : 'Wall'} value={`${figure(estimate.wall_m2)} m²`} />
      {plan.openings.length > 0 && (
        <FactRow
          label={`− ${figure(estimate.openings_m2)} m² of openings`}
          value={`${figure(estimate.net_m2)} m²`}
        />
      )}
      <FactRow
        label={`× ${figure(estimate.bricks_per_m2)} per m²${skins}`}
        value={figure(estimate.bricks_before_waste)}
      />
      <FactRow
        label={`+ ${figure(plan.waste_percent)}% waste, rounded up`}
        value={figure(estimate.quantity - estimate.bricks_before_waste)}
      />
      <FactRow total label="Bricks needed" value={figure(estimate.quantity)} />
    </YStack>
  );
});
