import { formatNumber, type NumberStyle } from '@brickbid/domain/numbers';
import type { LengthUnit, WallPlan } from '@brickbid/domain/wall';
import { XStack, YStack } from '@tamagui/stacks';
import { memo, useState } from 'react';
import { Tappable } from '@/components/button/Tappable';
import { Icon } from '@/components/icon/Icon';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import { Caption, Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { changeWall, type SurfaceKind, type WallDraft } from '@/stores/wall';
import { readOptions } from '@/validators/wall';
import { MeasureField } from './MeasureField';

const SKINS = [
  { value: 1, label: 'One skin' },
  { value: 2, label: 'Two skins' },
];

const UNITS: { value: LengthUnit; label: string }[] = [
  { value: 'm', label: 'Metres' },
  { value: 'ft', label: 'Feet' },
];

export const describeOptions = (
  plan: Pick<WallPlan, 'skins' | 'joint_mm' | 'waste_percent'>,
  style: NumberStyle,
) =>
  [
    SKINS.find(({ value }) => value === plan.skins)?.label,
    `${formatNumber(plan.joint_mm, style, 1)}\u00a0mm joints`,
    `${formatNumber(plan.waste_percent, style, 1)}%\u00a0waste`,
  ].join(' · ');

/** The settings that few walls change, folded into a line that states them. */
export const WallOptions = memo(function WallOptions(draft: Omit<WallDraft, SurfaceKind>) {
  const market = useMarket();
  const { joint, waste } = readOptions(draft, market);
  const [opened, setOpened] = useState(false);
  const mistyped = Boolean(joint.error ?? waste.error);
  const open = opened || mistyped;

  const summary = describeOptions(
    { skins: draft.skins, joint_mm: joint.value ?? 0, waste_percent: waste.value ?? 0 },
    market,
  );

  return (
    <YStack gap="$md">
      <Tappable
        aria-expanded={open}
        flexDirection="row"
        alignItems="center"
        gap="$sm"
        minHeight="$target"
        marginVertical={-6}
        borderRadius="$control"
        onPress={() => setOpened(!open)}
      >
        <Icon name="options-outline" color="brandText" />
        <Small flex={1}>{summary}</Small>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="brandText" />
      </Tappable>
      {open && (
        <>
          <YStack gap={6}>
            <SegmentedControl
              label="Skins"
              options={SKINS}
              value={draft.skins}
              onChange={(skins) => changeWall({ skins })}
            />
            <Caption>A skin is one layer of bricks. Tall garden walls and cavity walls have two.</Caption>
          </YStack>
          <XStack flexWrap="wrap" gap="$md">
            <MeasureField
              label="Joint"
              suffix="mm"
              placeholder="0"
              measure={joint}
              value={draft.joint_mm}
              onChangeText={(joint_mm) => changeWall({ joint_mm })}
            />
            <MeasureField
              label="Waste"
              suffix="%"
              placeholder="0"
              measure={waste}
              value={draft.waste_percent}
              onChangeText={(waste_percent) => changeWall({ waste_percent })}
            />
          </XStack>
          <SegmentedControl
            label="Units"
            options={UNITS}
            value={draft.unit}
            onChange={(unit) => changeWall({ unit })}
          />
        </>
      )}
    </YStack>
  );
});
