import { ScrollView } from 'react-native';

import { space } from '@/styles/tokens';

import { Tappable } from '../button/Tappable';
import { Small } from '../text/Text';
import { OptionGroup, type ChoiceProps } from './OptionGroup';

export function UnderlineTabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // Runs out to the column's edges, so that a cut-off tab shows there are more.
      style={{ flexGrow: 0, marginHorizontal: -space.lg }}
      contentContainerStyle={{ paddingHorizontal: space.xs }}
    >
      <OptionGroup role="tablist" label={label}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              role="tab"
              aria-selected={chosen}
              minHeight="$target"
              paddingHorizontal="$md"
              justifyContent="flex-end"
              outlineOffset={-2}
              onPress={() => onChange(option.value)}
            >
              <Small
                bold={chosen}
                color={chosen ? '$brandText' : '$muted'}
                minWidth={20}
                paddingVertical={10}
                textAlign="center"
                borderBottomWidth={3}
                borderColor={chosen ? '$brand' : 'transparent'}
              >
                {option.label}
              </Small>
            </Tappable>
          );
        })}
      </OptionGroup>
    </ScrollView>
  );
}
