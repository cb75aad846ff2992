import { formatFullDate, formatTime } from '@brickbid/domain/calendar';
import { formatMoney } from '@brickbid/domain/money';
import type { MarketSettings } from '../../platform/market-settings';
import type { Scope } from '../../platform/platform';
import type { Row } from '../inventory/holdings';
import type { Section } from './sections';

// The page is opened far from this server, so it brings its own rule: no scripts, and nothing fetched.
const HEAD = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>Your BrickBid data</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; max-width: 44rem; margin: auto; padding: 1rem }
  dl { display: grid; grid-template-columns: 1fr 2fr; gap: .25rem 1rem; padding: 1rem; border: 1px solid silver; border-radius: 12px }
  dt { opacity: .7 }
  dd { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere }
  img { max-width: 100% }
</style>
<main>
<h1>Your BrickBid data</h1>
`;

const escaped = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const inWords = (name: string) => name.replaceAll('_', ' ').replace(/^./, (first) => first.toUpperCase());

const labelOf = (field: string) =>
  inWords(
    field
      .replace(/_minor$/, '')
      .replace(/lat$/, 'latitude')
      .replace(/lng$/, 'longitude'),
  );

/** Ids and keys tell a reader nothing. The JSON has them. */
const FOR_PROGRAMS = /^(id|.+_id|image_url|idempotency_key)$/;
const INSTANTS = /^(at|.+_at|slot_start|slot_end|bid_deadline|pay_by)$/;
const CODES =
  /^(role|approval|kind|type|method|cause|purpose|reported_by|.*status|access_options|muted_topics)$/;

const timeIn = (market: MarketSettings, at: string) =>
  `${formatFullDate(at, market)}, ${formatTime(at, market)}`;

function textOf(field: string, value: unknown, market: MarketSettings): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return field.endsWith('_minor') ? formatMoney(value, market) : String(value);
  if (typeof value === 'string') {
    return INSTANTS.test(field) ? timeIn(market, value) : CODES.test(field) ? inWords(value) : value;
  }
  if (Array.isArray(value)) return value.map((item) => textOf(field, item, market)).join(', ');
  return fieldsOf((value ?? {}) as Row, market)
    .map(([name, text]) => `${labelOf(name)}: ${text}`)
    .join('\n');
}

function fieldsOf(record: Row, market: MarketSettings): (readonly [string, string])[] {
  return Object.entries(record)
    .filter(([field]) => !FOR_PROGRAMS.test(field))
    .map(([field, value]) => [field, textOf(field, value, market)] as const)
    .filter(([, text]) => text !== '');
}

function card(record: Row, market: MarketSettings): string {
  const lines = fieldsOf(record, market).map(([field, text]) => {
    const content = field === 'image' ? `<img alt="The photo" src="${escaped(text)}">` : escaped(text);
    return `<dt>${labelOf(field)}</dt><dd>${content}</dd>`;
  });
  return `<dl>${lines.join('')}</dl>\n`;
}

/** One page that needs nothing else to be read, photos included. */
export async function* asPage({ now, market }: Scope, sections: Section[]): AsyncIterable<string> {
  const filled = sections.filter(({ count }) => count > 0);
  const contents = filled.map(
    ({ name, count }) => `<li><a href="#${name}">${inWords(name)}</a> (${count})</li>`,
  );
  yield HEAD;
  yield `<p>${escaped(`As held on ${timeIn(market, now)}. Times are in ${market.time_zone}.`)}</p>\n`;
  yield `<ul>${contents.join('')}</ul>\n`;
  for (const { name, records } of filled) {
    yield `<h2 id="${name}">${inWords(name)}</h2>\n`;
    for await (const record of records) yield card(record, market);
  }
  yield '</main>\n</html>\n';
}
