import { worded } from '../../notifications/wording';
import { inBatches } from '../../platform/database/queries';
import type { NotificationRow } from '../../platform/database/tables';
import type { Platform, Scope } from '../../platform/platform';
import { Refusal } from '../../platform/refusal';
import { exportedPart, readRows, type Person, type Row } from '../inventory/holdings';
import { tiesOf, type Tie } from '../inventory/ties';

export interface Section {
  name: string;
  count: number;
  /** Photos are read one at a time as these are taken, so that an export of any size fits in memory. */
  records: AsyncIterable<Row>;
}

async function imageOf({ photoFiles }: Platform, id: string): Promise<string | null> {
  try {
    return `data:image/jpeg;base64,${(await photoFiles.read(id)).toString('base64')}`;
  } catch (error) {
    // An upload that was cut short has a row and no file.
    if (error instanceof Refusal) return null;
    throw error;
  }
}

async function referencesIn({ db }: Scope, records: Row[]): Promise<Map<unknown, string>> {
  const references = new Map<unknown, string>();
  const ids = new Set(records.map((record) => record.order_id).filter((id) => typeof id === 'string'));
  for (const batch of inBatches([...ids], 500)) {
    const orders = await db
      .selectFrom('orders')
      .select(['id', 'reference'])
      .where('id', 'in', batch)
      .execute();
    for (const { id, reference } of orders) references.set(id, reference);
  }
  return references;
}

async function* readable(platform: Platform, scope: Scope, tie: Tie, rows: Row[]): AsyncIterable<Row> {
  const partOf = exportedPart(tie);
  const references = await referencesIn(scope, rows);
  for (const row of rows) {
    const record = { order_reference: references.get(row.order_id), ...partOf(row) };
    if (tie.table === 'photos') yield { ...record, image: await imageOf(platform, String(row.id)) };
    else if (tie.table !== 'notifications') yield record;
    else yield { ...record, body: worded(row as Row & NotificationRow, scope.market).body };
  }
}

const timeOf = (row: Row) => String(row.at ?? row.created_at ?? row.opened_at);

/** Everything held about a person, each section oldest first. */
export async function readSections(platform: Platform, scope: Scope, person: Person): Promise<Section[]> {
  const sections: Section[] = [];
  for (const tie of tiesOf(person.role)) {
    if (!tie.exportedAs) continue;
    const rows = await readRows(scope.db, tie, person);
    rows.sort((one, other) => Number(timeOf(one) > timeOf(other)) - Number(timeOf(one) < timeOf(other)));
    sections.push({
      name: tie.exportedAs,
      count: rows.length,
      records: readable(platform, scope, tie, rows),
    });
  }
  return sections;
}
