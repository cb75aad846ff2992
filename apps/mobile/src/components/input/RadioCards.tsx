import { YStack } from '@tamagui/stacks';

import { Tappable } from '../button/Tappable';
import { Icon, type IconName } from '../icon/Icon';
import { Body, Muted } from '../text/Text';
import { Field, type FieldProps } from './Field';
import { OptionGroup, type ChoiceProps, type Option } from './OptionGroup';

type DescribedOption<Value> = Option<Value> & { description?: string; icon?: IconName };

/** One choice among a few that each need a line of explanation. */
export function RadioCards<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value, DescribedOption<Value>>) {
  return (
    <Field {...field}>
      <OptionGroup label={field.label} {...{ options, value, onChange }} flexDirection="column" gap="$sm">
        {(option, control, chosen) => (
          <Tappable
            {...control}
            flexDirection="row"
            alignItems="center"
            gap="$md"
            padding="$lg"
            borderRadius="$panel"
            borderWidth={1}
            borderColor={chosen ? '$brandText' : '$line'}
            backgroundColor={chosen ? '$brandSoft' : '$card'}
          >
            {option.icon && <Icon name={option.icon} size={26} color="brandText" />}
            <YStack flex={1} gap="$xxs">
              <Body bold>{option.label}</Body>
              {option.description ? <Muted>{option.description}</Muted> : null}
            </YStack>
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={chosen ? 'brandText' : 'outline'}
            />
          </Tappable>
        )}
      </OptionGroup>
    </Field>
  );
}
