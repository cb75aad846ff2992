import type { Product } from '@brickbid/domain/contract';
import { sidesOf } from '@brickbid/domain/product-facts';
import { hasSides, parseSearch, wordsOf } from '@brickbid/domain/product-search';
import Fuse from 'fuse.js/basic';

/** About one slip in three letters. A shorter word than this is one slip away from too many others. */
const TYPO_THRESHOLD = 0.34;
const SHORTEST_MISSPELLING = 4;
const LONGEST_MISSPELLING = 24;

/** Everything here is a brick with a size and a strength, so these narrow nothing. */
const SAID_OF_ALL = ['brick', 'bricks', 'mm', 'mpa'];

/** A product's words, each after a space, so that `includes` finds the start of one. */
function searchable(product: Product): string {
  const { name, type, strength_mpa } = product;
  const types = `${type.replace('_', ' ')} ${type.replace('_', '')}`;
  return ` ${wordsOf(name).join(' ')} ${types} ${sidesOf(product).join('mm ')}mm ${strength_mpa}mpa`;
}

function buildIndex(products: Product[]) {
  const texts = products.map(searchable);
  // Fuse reads each distinct word once, rather than every product at every keystroke.
  const words = [...new Set([...SAID_OF_ALL, ...(texts.join('').match(/[^ \d]{2,}/g) ?? [])])];
  const fuse = new Fuse(words, { threshold: TYPO_THRESHOLD, ignoreLocation: true, includeScore: true });
  return { texts, words, fuse };
}

type Index = ReturnType<typeof buildIndex>;

const indexes = new WeakMap<Product[], Index>();

/** Built once for each catalogue. Asking ahead keeps the work out of the first keystroke. */
export function searchIndex(products: Product[]): Index {
  const index = indexes.get(products) ?? buildIndex(products);
  indexes.set(products, index);
  return index;
}

/** The beginnings of words that a typed word may stand for. */
function readingsOf(typed: string, { words, fuse }: Index): string[] {
  if (/\d/.test(typed)) return [typed];
  const singular = typed.replace(/(...)s$/, '$1');
  if (words.some((word) => word.startsWith(singular)) || typed.length < 2) return [singular];
  if (typed.length < SHORTEST_MISSPELLING || typed.length > LONGEST_MISSPELLING) {
    return words.filter((word) => word.includes(typed));
  }
  const near = fuse.search(typed);
  return near.filter(({ score }) => score === near[0]?.score).map(({ item }) => item);
}

/** The products that every typed word and size describes, in the order given. */
export function searchProducts(products: Product[], typed: string): Product[] {
  const { words, sides } = parseSearch(typed);
  if (words.length + sides.length === 0) return products;

  const index = searchIndex(products);
  const wanted = words
    .map((word) => readingsOf(word, index))
    .filter((readings) => !readings.some((reading) => SAID_OF_ALL.includes(reading)))
    .map((readings) => readings.map((reading) => ` ${reading}`));

  return products.filter(
    (product, at) =>
      wanted.every((readings) => readings.some((reading) => index.texts[at]?.includes(reading))) &&
      (sides.length === 0 || hasSides(product, sides)),
  );
}
