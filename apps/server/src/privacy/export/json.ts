import type { Scope } from '../../platform/platform';
import type { Section } from './sections';

/** One object with a list for each section, written a record to a line. */
export async function* asJson({ now, market }: Scope, sections: Section[]): AsyncIterable<string> {
  yield `{\n  "exported_at": "${now}",\n  "currency": ${JSON.stringify(market.currency)}`;
  for (const { name, records } of sections) {
    yield `,\n  "${name}": [`;
    let separator = '';
    for await (const record of records) {
      yield `${separator}\n    ${JSON.stringify(record)}`;
      separator = ',';
    }
    yield separator ? '\n  ]' : ']';
  }
  yield '\n}\n';
}
