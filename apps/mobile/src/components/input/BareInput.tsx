import type { Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamily, scalable } from '@/styles/fonts';
import { colors, fontSize, size, space } from '@/styles/tokens';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The typing area alone. Whatever frames it draws the border and shows the focus. */
export function BareInput({ style, ...props }: BareInputProps) {
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.brandText}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target + 2,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    color: colors.ink,
    fontFamily,
    fontSize: scalable(fontSize.body),
    ...Platform.select({
      web: { width: '100%', fontWeight: '500', outlineStyle: 'solid', outlineWidth: 0 } as const,
    }),
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
