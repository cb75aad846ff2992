import { useFormikContext } from 'formik';
import { useRef } from 'react';
import { Platform, type TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '../input/TextField';
import { useFirstRefusal } from './useFirstRefusal';
import { useFormField } from './useFormField';

export function FormTextField({ name, onChangeText, ...props }: TextFieldProps & { name: string }) {
  const { value, error, onChange, touch } = useFormField<string>(name);
  const { isSubmitting, handleSubmit } = useFormikContext();
  const input = useRef<TextInput>(null);
  useFirstRefusal(error, () => input.current?.focus());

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
