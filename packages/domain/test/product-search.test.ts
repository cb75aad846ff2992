import { expect, test } from 'vitest';
import { hasSides, parseSearch, wordsOf } from '../src/product-search';
import { fc } from './support';

const UK = { length_mm: 215, width_mm: 102, height_mm: 65 };

test.each([
  ['215x65', [], ['215', '65']],
  [' Red 215 X 102.5 × 65mm  clay', ['red', 'clay'], ['215', '102', '65']],
  ['215mm by 65 mm', [], ['215', '65']],
  ['215x', [], ['215']],
  ['２１５ｘ６５', [], ['215', '65']],
  ['fly-ash, 7,5 MPa', ['fly', 'ash', '7.5', 'mpa'], []],
  ['2 xylem', ['2', 'xylem'], []],
])('%j is read as words and sides', (typed, words, sides) => {
  expect(parseSearch(typed)).toEqual({ words, sides });
});

test('case, accents and apostrophes make no difference', () => {
  expect(wordsOf('Mason’s ÉCRU (rústico)')).toEqual(wordsOf("mason's ecru rustico"));
});

test('a side counts once, and only the last may be unfinished', () => {
  expect(hasSides(UK, ['215', '6'])).toBe(true);
  expect(hasSides(UK, ['21', '65'])).toBe(false);
  expect(hasSides(UK, ['215', '215'])).toBe(false);
});

test("any of a brick's sides find it, in any order and spelling, and another side doesn't", () => {
  const side = fc.integer({ min: 1, max: 5000 });
  const picks = fc.shuffledSubarray([0, 1, 2], { minLength: 2 });
  const by = fc.constantFrom('x', ' X ', '×', '*', ' by ', 'mm x ');
  fc.assert(
    fc.property(fc.tuple(side, side, side), picks, by, (sides, picked, separator) => {
      const brick = { length_mm: sides[0], width_mm: sides[1], height_mm: sides[2] };
      const typed = picked.map((at) => sides[at]);
      expect(hasSides(brick, parseSearch(typed.join(separator)).sides)).toBe(true);
      expect(hasSides(brick, parseSearch([5001, ...typed.slice(1)].join(separator)).sides)).toBe(false);
    }),
  );
});
