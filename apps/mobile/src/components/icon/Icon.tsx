import { colors, type ColorName } from '@/styles/tokens';

import { Glyph, type GlyphProps } from './Glyph';

export type IconName = GlyphProps['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  return <Glyph name={name} size={size} color={colors[color]} />;
}
