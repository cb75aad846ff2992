import { useId, useState } from 'react';

import { IconButton } from '../button/IconButton';
import { Body, Caption } from '../text/Text';
import { BareInput, type BareInputProps } from './BareInput';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';

export interface TextFieldProps extends FieldProps, BareInputProps {
  prefix?: string;
  suffix?: string;
  password?: boolean;
  /** Shows a counter. Longer text is kept, for the form to refuse, so that a paste loses nothing. */
  limit?: number;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  prefix,
  suffix,
  password,
  limit,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const length = input.value?.length ?? 0;

  const counter = limit && (
    <Caption flexShrink={0} color={length > limit ? '$danger' : '$muted'}>
      {length}/{limit}
    </Caption>
  );

  return (
    <Field {...{ label, hideLabel, hint, error, messageId, counter }}>
      <InputFrame active={focused} invalid={Boolean(error)} locked={input.readOnly}>
        {prefix ? <Body color="$muted">{prefix}</Body> : null}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          accessibilityHint={error ?? hint}
          {...(password && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix ? <Body color="$muted">{suffix}</Body> : null}
        {password && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide password' : 'Show password'}
            color="muted"
            marginRight={-10}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </InputFrame>
    </Field>
  );
}
