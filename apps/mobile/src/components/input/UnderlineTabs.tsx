import { ScrollView } from 'react-native';

import { space } from '@/styles/tokens';

import { Tappable } from '../button/Tappable';
import { Small } from '../text/Text';
import { OptionGroup, type ChoiceProps } from './OptionGroup';

export function UnderlineTabs<Value>(choice: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // Runs out to the column's edges, so that a cut-off tab shows there are more.
      style={{ flexGrow: 0, marginHorizontal: -space.lg }}
      contentContainerStyle={{ paddingHorizontal: space.xs }}
    >
      <OptionGroup tabs {...choice}>
        {(option, control, chosen) => (
          <Tappable
            {...control}
            minHeight="$target"
            paddingHorizontal="$md"
            justifyContent="flex-end"
            outlineOffset={-2}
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
        )}
      </OptionGroup>
    </ScrollView>
  );
}
