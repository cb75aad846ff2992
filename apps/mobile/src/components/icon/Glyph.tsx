import Ionicons from '@expo/vector-icons/Ionicons';

import type glyphs from './glyphs.json';

export interface GlyphProps {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}

export function Glyph(props: GlyphProps) {
  return <Ionicons {...props} aria-hidden />;
}
