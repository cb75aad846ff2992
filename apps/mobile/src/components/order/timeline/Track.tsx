import { STATUS_LABELS, type OrderStatus } from '@brickbid/domain/lifecycle';
import { useMedia, View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { space } from '@/styles/tokens';
import { Icon, type IconName } from '../../icon/Icon';
import { useLazyModule } from '../../map/useLazyModule';
import { Figure } from '../../media/Figure';
import { Caption } from '../../text/Text';
import { FILL_STYLE, type FillProps } from './fill';

const ICONS: Record<OrderStatus, IconName> = {
  awaiting_bids: 'pricetags-outline',
  bid_accepted: 'ribbon-outline',
  confirmed: 'card-outline',
  loading: 'cube-outline',
  in_transit: 'bus-outline',
  delivered: 'location-outline',
  completed: 'flag-outline',
  expired: 'hourglass-outline',
  cancelled: 'close',
};

const DOT = 28;
const LINE = 4;

const loadAnimation = () => import('./AnimatedFill');

const StillFill = ({ percent }: FillProps) => <View style={FILL_STYLE} width={`${percent}%`} />;

function lookOf(stage: OrderStatus, stepsAway: number) {
  if (stage === 'expired' || stage === 'cancelled') return { fill: '$ink', icon: 'card' } as const;
  if (stepsAway > 0) return { fill: '$page', icon: 'muted' } as const;
  return { fill: '$brand', icon: 'ink' } as const;
}

export function Track({ stages, status }: { stages: OrderStatus[]; status: OrderStatus }) {
  const Fill = useLazyModule(loadAnimation).loaded?.AnimatedFill ?? StillFill;
  const { roomy } = useMedia();
  const at = stages.indexOf(status);
  const inset = `${50 / stages.length}%` as const;

  return (
    <Figure
      label={`Step ${at + 1} of ${stages.length}: ${STATUS_LABELS[status]}`}
      marginHorizontal={-space.sm}
    >
      <View
        position="absolute"
        top={(DOT - LINE) / 2}
        left={inset}
        right={inset}
        height={LINE}
        backgroundColor="$page"
      >
        <Fill percent={(100 * at) / (stages.length - 1)} />
      </View>
      <XStack>
        {stages.map((stage, index) => {
          const look = lookOf(stage, index - at);
          return (
            <YStack key={stage} flex={1} alignItems="center" gap="$xs">
              <View
                width={DOT}
                height={DOT}
                alignItems="center"
                justifyContent="center"
                borderRadius="$pill"
                backgroundColor={look.fill}
              >
                <Icon name={index < at ? 'checkmark-sharp' : ICONS[stage]} size={16} color={look.icon} />
              </View>
              {roomy && (
                <Caption bold={index === at} color={index === at ? '$ink' : '$muted'} textAlign="center">
                  {STATUS_LABELS[stage]}
                </Caption>
              )}
            </YStack>
          );
        })}
      </XStack>
    </Figure>
  );
}
