import { growsLess } from '@/styles/fonts';

import { Tappable } from '../button/Tappable';
import { Small } from '../text/Text';
import { OptionGroup, type ChoiceProps } from './OptionGroup';

export function SegmentedControl<Value>(choice: ChoiceProps<Value>) {
  return (
    <OptionGroup {...choice} padding="$xxs" borderRadius="$panel" backgroundColor="$pressed">
      {(option, control, chosen) => (
        <Tappable
          {...control}
          flex={1}
          minHeight="$target"
          justifyContent="center"
          paddingHorizontal="$sm"
          paddingVertical="$xs"
          borderRadius="$control"
          borderWidth={1}
          borderColor={chosen ? '$outline' : 'transparent'}
          backgroundColor={chosen ? '$card' : 'transparent'}
        >
          <Small {...growsLess('small')} bold={chosen} color={chosen ? '$ink' : '$muted'} textAlign="center">
            {option.label}
          </Small>
        </Tappable>
      )}
    </OptionGroup>
  );
}
