import type { SqliteDatabase } from 'kysely';
import type { Db, Engine, TransactionWork, Write } from './engine';

interface Job {
  /** Gives what to do once the group has committed. */
  run: TransactionWork<() => void>;
  reject: (error: unknown) => void;
}

/**
 * Transactions that arrive together run one after another, each in its own savepoint, and share
 * one commit and so one wait for the disk. None is answered before that commit.
 */
export function groupCommit(db: Db, file: SqliteDatabase): Engine['transaction'] {
  const run = (sql: string, values: readonly unknown[] = []) => void file.prepare(sql).run(values);
  const write: Write = (query) => {
    const { sql, parameters } = query.compile();
    run(sql, parameters);
  };

  async function runAlone(job: Job, transaction: Db): Promise<() => void> {
    run('savepoint job');
    const answer = await job.run(transaction, write).catch((error: unknown) => {
      // A full disk ends the whole transaction, and with it the group.
      if (!file.inTransaction) throw error;
      run('rollback to job');
      return () => job.reject(error);
    });
    run('release job');
    return answer;
  }

  async function commit(group: Job[]): Promise<void> {
    const answers: (() => void)[] = [];
    try {
      await db.transaction().execute(async (transaction) => {
        for (const job of group) answers.push(await runAlone(job, transaction));
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const job of group) job.reject(error);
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
