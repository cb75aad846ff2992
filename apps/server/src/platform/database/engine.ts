import type { Compilable, Kysely } from 'kysely';
import type { Signal } from '../signals';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** Sends a write without waiting for its answer. Later reads see it, and if it fails, so does the transaction. */
export type Write = (query: Compilable) => void;

/** Statements run in the order in which they are asked for, so reads may be sent along with the lock before them. */
export type TransactionWork<T> = (transaction: Db, write: Write) => Promise<T>;

/** The column types whose SQL names differ between the engines. */
export interface ColumnTypes {
  id: string;
  instant: string;
  date: string;
  json: string;
}

/**
 * All that differs between SQLite and PostgreSQL. Through either one, booleans, 64-bit numbers,
 * instants (ISO text), dates and JSON go in and come out as the types in `Tables`.
 */
export interface Engine {
  name: 'sqlite' | 'postgres';
  db: Db;
  columnTypes: ColumnTypes;
  transaction: <T>(work: TransactionWork<T>) => Promise<T>;
  /** For a single statement, which on PostgreSQL needs no `begin`. */
  transactionOfOne: <Row>(statement: (db: Db) => Promise<Row>) => Promise<Row>;
  /** Tells the other processes, if and when the transaction commits. */
  broadcast: (write: Write, signals: Signal[]) => void;
  /** An echo is this process's own signal, come back. */
  listen: (deliver: (signal: Signal, isEcho?: boolean) => void) => Promise<void>;
  /** Waits until every signal committed so far has been delivered, or listening has stopped. */
  catchUp: () => Promise<void>;
  /** False while other processes' signals can't be heard. */
  isListening: () => boolean;
  /** Whether an error means that storage is full or away, and a later try may work. */
  isOutage: (error: unknown) => boolean;
  /** Rids the database's files of erased bytes, or throws. PostgreSQL's files are not ours to rewrite. */
  scrub?: () => Promise<void>;
  close: () => Promise<void>;
}

export function errorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export const asJsonIfObject = (value: unknown): unknown =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
