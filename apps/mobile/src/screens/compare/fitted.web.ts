import { scalable } from '@/styles/fonts';
import { fontSize } from '@/styles/tokens';

/** The type size, in vw, at which one character would fill a column. */
const COLUMN_VW = 42;

/** Browsers can't shrink text to fit, so its size is worked out from its length. */
export const fitted = (text: string): object => ({
  style: {
    fontSize: `clamp(${fontSize.caption}px, ${COLUMN_VW / text.length}vw, ${scalable(fontSize.small)})`,
    letterSpacing: '-0.02em',
  },
});
