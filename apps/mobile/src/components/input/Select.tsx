import { useId, useState } from 'react';

import { Tappable } from '../button/Tappable';
import { Icon } from '../icon/Icon';
import { Sheet } from '../overlay/Sheet';
import { Body } from '../text/Text';
import { Field, type FieldProps } from './Field';
import { INPUT_BOX } from './InputFrame';
import type { ChoiceProps } from './OptionGroup';
import { SelectOptions } from './SelectOptions';

export interface SelectProps<Value> extends FieldProps, ChoiceProps<Value> {
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  disabled,
  ...field
}: SelectProps<Value>) {
  const messageId = useId();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;

  function choose(choice: Value) {
    setOpen(false);
    onChange(choice);
  }

  return (
    <Field {...field} messageId={messageId}>
      <Tappable
        {...INPUT_BOX}
        {...(field.error && { borderColor: '$danger' })}
        {...(disabled && { borderColor: '$line', backgroundColor: '$page' })}
        aria-label={`${field.label}: ${shown}`}
        aria-haspopup="dialog"
        aria-describedby={field.error || field.hint ? messageId : undefined}
        paddingVertical="$sm"
        disabled={disabled}
        onPress={() => setOpen(true)}
      >
        <Body flex={1} color={chosen && !disabled ? '$ink' : '$muted'}>
          {shown}
        </Body>
        <Icon name="chevron-down" size={18} color="muted" />
      </Tappable>
      <Sheet open={open} title={field.label} scroll={false} onClose={() => setOpen(false)}>
        <SelectOptions label={field.label} options={options} value={value} onChange={choose} />
      </Sheet>
    </Field>
  );
}
