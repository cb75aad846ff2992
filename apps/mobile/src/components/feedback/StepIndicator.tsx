import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useWindowDimensions } from 'react-native';

import { scalable } from '@/styles/fonts';

import { Icon } from '../icon/Icon';
import { Figure } from '../media/Figure';
import { Caption } from '../text/Text';

interface StepIndicatorProps {
  steps: readonly string[];
  /** Counted from 0. */
  current: number;
}

/** Room for a step's name. With less, as with large text, the steps take a second row. */
const NAME_ROOM = 60;

export function StepIndicator({ steps, current }: StepIndicatorProps) {
  const { fontScale } = useWindowDimensions();
  const lineInto = (step: number) => {
    if (step === 0 || step === steps.length) return 'transparent';
    return step <= current ? '$brand' : '$outline';
  };

  return (
    <Figure
      flexDirection="row"
      flexWrap="wrap"
      rowGap="$sm"
      label={`Step ${current + 1} of ${steps.length}: ${steps[current]}`}
    >
      {steps.map((name, step) => (
        <YStack key={name} flexGrow={1} flexBasis={scalable(NAME_ROOM * fontScale)} gap="$xs">
          <XStack alignItems="center">
            <View flex={1} height={2} backgroundColor={lineInto(step)} />
            <View
              width={22}
              height={22}
              alignItems="center"
              justifyContent="center"
              borderRadius="$pill"
              borderWidth={step === current ? 6 : 2}
              borderColor={step <= current ? '$brand' : '$outline'}
              backgroundColor={step < current ? '$brand' : '$card'}
            >
              {step < current && <Icon name="checkmark" size={14} />}
            </View>
            <View flex={1} height={2} backgroundColor={lineInto(step + 1)} />
          </XStack>
          <Caption bold={step === current} color={step === current ? '$ink' : '$muted'} textAlign="center">
            {name}
          </Caption>
        </YStack>
      ))}
    </Figure>
  );
}
