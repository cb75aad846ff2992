import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import sharp from 'sharp';
import type { Person } from './api';
import type { TestMarket } from './server';

export const askForDeletion = (person: Person) => person.post('/me/deletion', { password: person.password });

export const completion = (person: { id: string }) => `/operator/deletions/${person.id}/complete`;

export async function erase(market: TestMarket, person: Person) {
  await askForDeletion(person);
  return market.operator.post(completion(person));
}

export async function secondOperator(market: TestMarket): Promise<Person> {
  const person = await market.newcomer();
  const { db } = market.server.platform;
  await db.updateTable('users').set({ role: 'operator' }).where('id', '=', person.id).execute();
  return person;
}

export const say = (sender: Person, order: any, trucker: Person, body: string) =>
  sender.post(`/orders/${order.id}/threads/${trucker.id}/messages`, { id: randomUUID(), body });

export const refund = (operator: Person, order: any, reason: string, key: string = randomUUID()) =>
  operator.post(
    `/operator/orders/${order.id}/refunds`,
    { amount_minor: 100, reason },
    { 'idempotency-key': key },
  );

/** Every row of every table that the database really has, as text. */
export async function tablesAsText({ server }: TestMarket): Promise<string> {
  const { db } = server.platform;
  const lines = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    lines.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return lines.join('\n');
}

export async function dataFolderBytes({ server }: TestMarket): Promise<Buffer> {
  const entries = await readdir(server.platform.settings.dataDir, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Buffer.concat(await Promise.all(files.map((file) => readFile(join(file.parentPath, file.name)))));
}

/** Values that occur nowhere else, each remembered with every form in which it may be stored. */
export class Markers {
  readonly #forms = new Map<string, Buffer[]>();

  add(name: string, ...forms: (string | Buffer)[]): void {
    if (this.#forms.has(name)) throw new Error(`Two markers are named ${name}`);
    this.#forms.set(
      name,
      forms.map((form) => Buffer.from(form)),
    );
  }

  get names(): string[] {
    return [...this.#forms.keys()];
  }

  text(name: string): string {
    const marker = `m${randomBytes(8).toString('hex')}`;
    this.add(name, marker);
    return marker;
  }

  phone(name: string): string {
    const digits = String(randomInt(1e11, 1e12));
    this.add(name, digits);
    return `+44${digits}`;
  }

  /** SQLite keeps a coordinate as eight bytes. */
  coordinate(name: string, near: number): number {
    const value = Number(`${near.toFixed(2)}${randomInt(100, 1000)}7`);
    const stored = Buffer.alloc(8);
    stored.writeDoubleBE(value);
    this.add(name, String(value), stored);
    return value;
  }

  /** Uploads noise, and remembers the file as the server stored it. */
  async photo(name: string, uploader: Person): Promise<string> {
    const noise = sharp(randomBytes(32 * 32 * 3), { raw: { width: 32, height: 32, channels: 3 } });
    const { body } = await uploader.upload(await noise.png().toBuffer());
    const jpeg: Buffer = await uploader.get(`/photos/${body.id}`);
    this.add(name, jpeg, jpeg.toString('base64'));
    return body.id;
  }

  foundIn(haystack: Buffer | string): string[] {
    const bytes = Buffer.from(haystack);
    return this.names.filter((name) => this.#forms.get(name)!.some((form) => bytes.includes(form)));
  }
}
