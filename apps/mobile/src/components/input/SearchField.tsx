import { useRef, useState } from 'react';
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

export function SearchField({ label, placeholder = label, value, onChangeText }: SearchFieldProps) {
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  function clear() {
    onChangeText('');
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
        value={value}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {value !== '' && <IconButton icon="close-circle" label="Clear search" color="muted" onPress={clear} />}
    </InputFrame>
  );
}
