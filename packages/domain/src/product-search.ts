import { plainDigits } from './numbers';
import { sidesOf, type BrickSize } from './product-facts';

export interface Search {
  words: string[];
  /** The sides of a size such as "215x65", in whole millimetres. */
  sides: string[];
}

const SIDE = String.raw`\d+(?:[.,]\d+)?(?: ?mm)?`;
const BY = String.raw` ?(?:[x×*]|by) ?`;
/** Also one that is still being typed, as "215x". */
const SIZE = new RegExp(String.raw`\b${SIDE}(?:(?:${BY}${SIDE})+(?:${BY}$)?|${BY}$)`);

const folded = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');

/** Words without their case, accents or punctuation. A decimal stays one word. */
export const wordsOf = (text: string): string[] =>
  folded(text)
    .replace(/(\d),(?=\d)/g, '$1.')
    .match(/\d+\.\d+[a-z]*|[^\s!-/:-@[-`{-~×\u2010-\u201f]+/g) ?? [];

export function parseSearch(typed: string): Search {
  const text = plainDigits(typed).toLowerCase();
  const size = SIZE.exec(text)?.[0];
  if (size === undefined) return { words: wordsOf(text), sides: [] };
  return {
    words: wordsOf(text.replace(size, ' ')),
    sides: size.replace(/[.,]\d+/g, '').match(/\d+/g) ?? [],
  };
}

/** Each typed side is a different side of the brick, in any order. The last may be unfinished. */
export function hasSides(brick: BrickSize, typed: string[]): boolean {
  const unused = sidesOf(brick).map(String);
  return typed.every((side, at) => {
    const isLast = at === typed.length - 1;
    const found = unused.findIndex((own) => (isLast ? own.startsWith(side) : own === side));
    return found >= 0 && unused.splice(found, 1).length > 0;
  });
}
