import type { GlyphProps } from './Glyph';
import glyphs from './glyphs.json';
import subset from './ionicons.woff2';

// The whole font would be a third of the first load, so browsers get only our icons (`npm run icons`).
document.fonts.add(new FontFace('Ionicons', `url("${subset}")`, { display: 'block' }));

export function Glyph({ name, size, color }: GlyphProps) {
  const font = `${size}px/1 Ionicons`;
  // Drawn by CSS from the attribute, so that the glyph is never part of copied or searched text.
  return (
    <span
      aria-hidden
      data-glyph={String.fromCodePoint(glyphs[name])}
      style={{ font, color, width: size, height: size, flex: 'none', display: 'inline-block' }}
    />
  );
}
