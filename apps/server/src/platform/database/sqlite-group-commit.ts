import Database from 'better-sqlite3';
import type { SqliteDatabase } from 'kysely';
import type { Db, Engine, TransactionWork, Write } from './engine';

interface Job {
  /** Gives what to do once the group has committed. */
  run: TransactionWork<() => void>;
  reject: (error: unknown) => void;
}

/**
 * Transactions that arrive together run one after another, and share one commit and so one wait
 * for the disk. None is answered before that commit.
 *
 * One that fails after writing undoes the whole group, whose members then run again singly. Undoing
 * it alone, by a savepoint, would leave copies of other people's rows in free pages, beyond erasure.
 */
export function groupCommit(db: Db, file: SqliteDatabase): Engine['transaction'] {
  const write: Write = (query) => {
    const { sql, parameters } = query.compile();
    file.prepare(sql).run(parameters);
  };
  const rowsChanged = () => (file.prepare('select total_changes() as n').all([]) as [{ n: number }])[0].n;

  async function commit(group: Job[]): Promise<void> {
    const answers: (() => void)[] = [];
    let spoiler: unknown;
    try {
      await db.transaction().execute(async (transaction) => {
        for (const job of group) {
          const before = rowsChanged();
          try {
            answers.push(await job.run(transaction, write));
          } catch (error) {
            if (error instanceof Database.SqliteError || rowsChanged() !== before) {
              spoiler = error;
              throw error;
            }
            answers.push(() => job.reject(error));
          }
        }
      });
      for (const answer of answers) answer();
    } catch (error) {
      if (spoiler && group.length > 1) for (const job of group) await commit([job]);
      // A full disk ends the transaction by itself, and the rollback's complaint would hide the cause.
      else for (const job of group) job.reject(spoiler ?? error);
    }
  }

  const waiting: Job[] = [];
  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.length === 0) setImmediate(() => void commit(waiting.splice(0)));
      waiting.push({
        reject,
        run: async (transaction) => {
          const result = await work(transaction, write);
          return () => resolve(result);
        },
      });
    });
}
