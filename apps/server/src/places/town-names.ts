import { labelOf, type Gazetteer } from './gazetteer';

/** Each name has a slot of this many bytes in the index: a newline, then its first letters, then zeros. */
const SLOT_BYTES = 20;
const MIN_LETTERS = 2;

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** "Saint-Étienne", "st etienne" and "St. Etienne" all become "stetienne". */
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\bsaint\b/g, 'st')
    .replace(/[^a-z0-9]/g, (letter) => PLAIN_LETTERS[letter] ?? '');

function indexNames(towns: Gazetteer): Buffer {
  const count = towns.biggestFirst.length;
  const slots = Buffer.alloc(count * SLOT_BYTES);
  for (let town = 0; town < count; town++) {
    slots.write(`\n${fold(labelOf(towns, town).name)}`, town * SLOT_BYTES, SLOT_BYTES, 'latin1');
  }
  return slots;
}

let index: Buffer | undefined;

export interface NameMatch {
  town: number;
  isWholeName: boolean;
}

export function namesStartingWith(towns: Gazetteer, text: string): NameMatch[] {
  const start = `\n${fold(text)}`.slice(0, SLOT_BYTES);
  if (start.length <= MIN_LETTERS) return [];
  index ??= indexNames(towns);

  const matches: NameMatch[] = [];
  for (let at = index.indexOf(start); at !== -1; at = index.indexOf(start, at + SLOT_BYTES)) {
    matches.push({ town: at / SLOT_BYTES, isWholeName: index[at + start.length] === 0 });
  }
  return matches;
}

const foldedCountries = new Map<string, string>();

function foldedCountry(code: string): string {
  const name = foldedCountries.get(code) ?? fold(countryNames.of(code) ?? code);
  foldedCountries.set(code, name);
  return name;
}

/** Keeps the towns in an area as people write it: "GB", "UK", "United Kingdom", or a state such as "IL". */
export function inArea(towns: Gazetteer, matches: NameMatch[], areaText: string): NameMatch[] {
  const area = fold(areaText).replace(/^uk$/, 'gb').replace(/^usa$/, 'us');
  return matches.filter(({ town }) => {
    const { country, region } = labelOf(towns, town);
    const isCode = country.toLowerCase() === area || region.toLowerCase() === area;
    return isCode || (area.length > 2 && foldedCountry(country).startsWith(area));
  });
}
