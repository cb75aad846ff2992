import { Tappable } from '../button/Tappable';
import { Small } from '../text/Text';
import { OptionGroup, type ChoiceProps } from './OptionGroup';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <OptionGroup label={label} padding="$xxs" borderRadius="$panel" backgroundColor="$pressed">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            flex={1}
            minHeight="$target"
            justifyContent="center"
            paddingHorizontal="$sm"
            paddingVertical="$xs"
            borderRadius="$control"
            borderWidth={1}
            borderColor={chosen ? '$outline' : 'transparent'}
            backgroundColor={chosen ? '$card' : 'transparent'}
            onPress={() => onChange(option.value)}
          >
            <Small bold={chosen} color={chosen ? '$ink' : '$muted'} textAlign="center">
              {option.label}
            </Small>
          </Tappable>
        );
      })}
    </OptionGroup>
  );
}
