import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '../input/TextField';
import { useFormField } from './useFormField';

/** The refusals that a field has already taken the focus for. Effects run in page order, so the first field wins. */
const focusTaken = new WeakSet<object>();

export function FormTextField({ name, onChangeText, ...props }: TextFieldProps & { name: string }) {
  const { value, error, onChange, touch } = useFormField<string>(name);
  const { errors, isSubmitting, submitCount, handleSubmit } = useFormikContext();
  const input = useRef<TextInput>(null);

  const focusIfFirstRefused = useEffectEvent(() => {
    if (!error || focusTaken.has(errors)) return;
    focusTaken.add(errors);
    input.current?.focus();
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) focusIfFirstRefused();
  }, [submitCount, isSubmitting]);

  const enterSubmits = !props.multiline && (Platform.OS === 'web' || props.enterKeyHint === 'go');
  return (
    <TextField
      ref={input}
      value={value}
      error={error}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      // Passing through an empty field is no mistake yet.
      onBlur={value ? touch : undefined}
      onSubmitEditing={enterSubmits && !isSubmitting ? () => handleSubmit() : undefined}
      {...props}
    />
  );
}
