import { startTransition, useOptimistic, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '../button/IconButton';
import { Icon } from '../icon/Icon';
import { BareInput } from './BareInput';
import { InputFrame } from './InputFrame';

const LONGEST_SEARCH = 200;

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A key shows at once, and `onChangeText` runs as a transition: the results never hold up the next key. */
export function SearchField({ label, placeholder = label, value, onChangeText }: SearchFieldProps) {
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useOptimistic(value);

  function type(text: string) {
    startTransition(() => {
      setTyped(text);
      onChangeText(text);
    });
  }

  function clear() {
    type('');
    input.current?.focus();
  }

  return (
    <InputFrame
      active={focused}
      paddingLeft="$lg"
      paddingRight="$xxs"
      borderRadius="$pill"
      borderColor="$line"
      backgroundColor="$page"
    >
      <Icon name="search" color="brandText" />
      <BareInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={typed}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={type}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {typed !== '' && <IconButton icon="close-circle" label="Clear search" color="muted" onPress={clear} />}
    </InputFrame>
  );
}
