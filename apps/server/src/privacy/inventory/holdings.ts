import type { DataCount, DeletionEffect } from '@brickbid/domain/contract';
import { ERASED_KINDS, KEPT_KINDS } from '@brickbid/domain/privacy';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/database/engine';
import type { UserRow } from '../../platform/database/tables';
import { COLUMNS, type Treatment } from './columns';
import { tiesOf, type Tie } from './ties';

export type Person = Pick<UserRow, 'id' | 'role'>;
export type Row = Record<string, unknown>;

const columnsOf = (tie: Tie) =>
  Object.entries<Treatment>(COLUMNS[tie.table]).map(([name, treatment]) => {
    const isPersonal = 'blank' in treatment;
    const isTheirs = isPersonal && (!Array.isArray(tie.erases) || tie.erases.some((each) => each === name));
    return { name, ...treatment, isPersonal, isTheirs };
  });

function belongsTo(tie: Tie, { id }: Person): RawBuilder<unknown> {
  const conditions = Object.entries(tie.where).map(([name, match]) => sql`${sql.ref(name)} ${match(id)}`);
  return sql.join(conditions, sql` and `);
}

/** Whole rows of one tie. Pass them through `exportedPart` before they leave the server. */
export async function readRows(db: Db, tie: Tie, person: Person): Promise<Row[]> {
  const query = sql<Row>`select * from ${sql.table(tie.table)} where ${belongsTo(tie, person)}`;
  return (await query.execute(db)).rows;
}

export function exportedPart(tie: Tie): (row: Row) => Row {
  const withheld: string[] = tie.withheld ?? [];
  const shown = columnsOf(tie).filter(
    (column) => column.exported && (column.isTheirs || !column.isPersonal) && !withheld.includes(column.name),
  );
  return (row) => Object.fromEntries(shown.map(({ name }) => [name, row[name]]));
}

/** How many rows the tie has, and how many of them hold something that erasure would take. */
async function countRows(db: Db, tie: Tie, person: Person) {
  const filled = columnsOf(tie)
    .filter((column) => column.isTheirs && column.exported)
    .map(({ name }) => sql`${sql.ref(name)} is not null`);
  const isErased = sql.join([sql.lit(tie.erases === 'rows'), ...filled], sql` or `);
  const query = sql<{ kept: number; erased: number }>`
    select count(*) as kept, count(*) filter (where ${isErased}) as erased
    from ${sql.table(tie.table)} where ${belongsTo(tie, person)}`;
  return (await query.execute(db)).rows[0];
}

export async function previewErasure(db: Db, person: Person): Promise<DeletionEffect> {
  const totals = new Map<DataCount['kind'] | undefined, number>();
  for (const tie of tiesOf(person.role).filter((each) => each.erasedAs ?? each.keptAs)) {
    const { erased = 0, kept = 0 } = (await countRows(db, tie, person)) ?? {};
    totals.set(tie.erasedAs, (totals.get(tie.erasedAs) ?? 0) + erased);
    totals.set(tie.keptAs, (totals.get(tie.keptAs) ?? 0) + kept);
  }
  const listed = (kinds: readonly DataCount['kind'][]) =>
    kinds.map((kind) => ({ kind, count: totals.get(kind) ?? 0 })).filter(({ count }) => count > 0);
  return { erased: listed(ERASED_KINDS), kept: listed(KEPT_KINDS) };
}

export async function eraseRows(db: Db, person: Person): Promise<void> {
  for (const tie of tiesOf(person.role)) {
    const [table, theirs] = [sql.table(tie.table), belongsTo(tie, person)];
    const blanks = columnsOf(tie)
      .filter((column) => column.isTheirs)
      .map(({ name, blank }) => sql`${sql.ref(name)} = ${blank}`);

    if (tie.erases === 'rows') await sql`delete from ${table} where ${theirs}`.execute(db);
    else if (blanks.length > 0)
      await sql`update ${table} set ${sql.join(blanks)} where ${theirs}`.execute(db);
  }
}
