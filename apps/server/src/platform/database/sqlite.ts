import Database from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type LimitNode,
  type SelectModifierNode,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { asJsonIfObject, errorCode, type Engine } from './engine';
import { rowReader, type Column } from './row-reader';
import { MOST_PAGES } from './sqlite-file-format';
import { groupCommit } from './sqlite-group-commit';
import { scrubber } from './sqlite-scrub';
import type { Tables } from './tables';

const DECODERS: Record<string, Column['decode']> = {
  boolean: (stored: number) => stored === 1,
  json_text: (stored: string): unknown => JSON.parse(stored),
};

const encode = (values: readonly unknown[]) =>
  values.map((value) => (typeof value === 'boolean' ? Number(value) : asJsonIfObject(value)));

/** A statement that turns booleans and JSON, which SQLite lacks, back by each column's declared type. */
function typedStatement(statement: Database.Statement<unknown[], unknown[]>): SqliteStatement {
  const columns = statement.reader ? statement.raw().columns() : [];
  const toRow = rowReader(
    columns.map(({ name, type }) => ({ name, decode: DECODERS[type?.toLowerCase() ?? ''] })),
  );

  return {
    reader: statement.reader,
    all: (values) => statement.all(encode(values)).map(toRow),
    run: (values) => statement.run(encode(values)),
    *iterate(values) {
      for (const stored of statement.iterate(encode(values))) yield toRow(stored);
    },
  };
}

function withStatementCache(file: Database.Database): SqliteDatabase {
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 500_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => typedStatement(file.prepare(sql)),
  });
  return {
    prepare: (sql) => statements.memo(sql),
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
  };
}

/** Takes the write lock at the start, so that a transaction never fails halfway for want of it. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Migrating inside a transaction makes it atomic, and keeps a second process out meanwhile. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Compiler extends SqliteQueryCompiler {
  /** The one writer holds every row already, and SQLite has no words for a lock. */
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier !== 'ForNoKeyUpdate') super.visitSelectModifier(node);
  }

  /** A bare parameter as the limit makes SQLite plan the statement afresh at every run. */
  protected override visitLimit(node: LimitNode): void {
    super.visitLimit(node);
    this.append(' + 0');
  }
}

export function openSqlite(path: string): Engine {
  const file = new Database(path);
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = ON',
    `max_page_count = ${MOST_PAGES}`,
    // 64 MB holds the upper pages of every index in a market of a million orders.
    'cache_size = -65536',
    // Or sorts and statement journals would put people's rows in temporary files.
    'temp_store = MEMORY',
  ]) {
    file.pragma(pragma);
  }
  // The built-in one knows only ASCII.
  file.function('lower', { deterministic: true }, (text: string | null) => text?.toLowerCase() ?? null);

  const statements = withStatementCache(file);
  const db = new Kysely<Tables>({
    dialect: {
      createDriver: () => new ImmediateDriver({ database: statements }),
      createAdapter: () => new TransactionalAdapter(),
      createQueryCompiler: () => new Compiler(),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
    },
  });

  const transaction = groupCommit(db, statements);

  return {
    name: 'sqlite',
    db,
    columnTypes: { id: 'text', instant: 'text', date: 'text', json: 'json_text' },
    transaction,
    transactionOfOne: transaction,
    // One process hears every signal.
    broadcast: () => undefined,
    listen: () => Promise.resolve(),
    catchUp: () => Promise.resolve(),
    isListening: () => true,
    isOutage: (error) => /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)/.test(errorCode(error)),
    ...(file.memory ? { close: () => db.destroy() } : scrubber(db, file)),
  };
}
