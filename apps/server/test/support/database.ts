import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

export const ENGINE = process.env.TEST_ENGINE === 'postgres' ? 'postgres' : 'sqlite';

async function administer(statement: string): Promise<void> {
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** An empty data folder and, on PostgreSQL, an empty database. Both go when the test ends. */
export async function emptyStorage(
  engine: 'sqlite' | 'postgres' = ENGINE,
): Promise<{ dataDir: string; database?: string }> {
  const dataDir = await mkdtemp(join(tmpdir(), 'brickbid-test-'));
  onTestFinished(() => rm(dataDir, { recursive: true, force: true }));
  if (engine === 'sqlite') return { dataDir };

  const name = `brickbid_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.pathname = name;
  return { dataDir, database: url.href };
}
