import { once } from 'node:events';
import { stat, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { emptyStorage, ENGINE } from './support/database';
import { refusal } from './support/expectations';
import { Market } from './support/market';
import { brickbid, buildCommand, serve, storageArgs } from './support/processes';

const oneLine = (words: string) => ({ code: 1, stderr: expect.stringMatching(`^error: .*${words}.*\n$`) });

buildCommand();

test('`operator add`, `backup` and `restore` work beside a running server', async () => {
  const storage = await emptyStorage();
  const server = await serve(storage);
  const add = (email: string, input: string) =>
    brickbid(['operator', 'add', email, ...storageArgs(storage)], { input });
  expect(await add(' Sam@Example.com ', 'sample password\r\n')).toMatchObject({ code: 0 });
  expect(await add('sam@example.com', 'sample password')).toMatchObject(oneLine('already exists'));
  expect(await add('kim@example.com', 'short')).toMatchObject(oneLine('at least 8 characters'));
  const product = await (
    await new Market(server.url).signInOperator('sam@example.com', 'sample password')
  ).product();

  const file = join((await emptyStorage('sqlite')).dataDir, 'backup');
  const target = await emptyStorage();
  expect(await brickbid(['backup', file, ...storageArgs(storage)])).toMatchObject({ code: 0, stderr: '' });
  expect(await brickbid(['restore', file, ...storageArgs(storage)])).toMatchObject(oneLine('is not empty'));
  expect(await brickbid(['restore', file, ...storageArgs(target)])).toMatchObject({ code: 0, stderr: '' });
  const { operator } = await new Market((await serve(target)).url).signInOperator(
    'sam@example.com',
    'sample password',
  );
  expect(await operator.get(`/products/${product.id}`)).toEqual(product);
});

describe.runIf(ENGINE === 'sqlite')('the command', () => {
  test('says in one line what is wrong with an option, a port, a database or a folder', async () => {
    const { dataDir } = await emptyStorage();
    const file = join(dataDir, 'secret');
    await writeFile(file, '');
    const hangsUp = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void hangsUp.close());
    await once(hangsUp, 'listening');
    const { port } = hangsUp.address() as AddressInfo;

    const faults: [string[], string][] = [
      [['serve', '--prot', '1'], "unknown option '--prot'"],
      [['serve', '--port', 'eighty'], 'whole number from 0 to 65535'],
      [['serve', '--trust-proxy', 'true'], 'addresses or ranges'],
      [['serve', '--port', String(port)], `Port ${port} is taken`],
      [['serve', '--database', 'mysql://sam:hush@127.0.0.1/market'], 'must start with postgres://'],
      [
        ['serve', '--database', `postgres://sam:hush@127.0.0.1:${port}/market`],
        "Can't connect to PostgreSQL",
      ],
      [['serve', '--data', join(file, 'data')], 'a file is in the way'],
      [['serve', '--data', dataDir], 'too short to be safe'],
      [['restore', 'missing.tar.gz'], 'missing.tar.gz was not found'],
    ];
    for (const [args, words] of faults) {
      const result = await brickbid(args, { env: { PORT: '0' } });
      expect.soft(result).toMatchObject(oneLine(words));
      expect(result.stderr).not.toContain('hush');
    }
  });

  test('refuses a second server on a SQLite folder, until the first has gone', async () => {
    const storage = await emptyStorage();
    const first = await serve(storage);
    expect(await brickbid(['serve', '--port', '0', ...storageArgs(storage)])).toMatchObject(
      oneLine('Another BrickBid'),
    );
    await first.kill();
    expect(await new Market((await serve(storage)).url).anyone.get('/health')).toEqual({ ok: true });
  });

  test('takes a blank or "false" variable for the safe default, and keeps its files private', async () => {
    const storage = await emptyStorage();
    const { url } = await serve(storage, {
      env: { BRICKBID_STAND_IN: 'false', BRICKBID_HOST: '', DATABASE_URL: '' },
    });
    expect(url).toContain('127.0.0.1');
    expect(await refusal(new Market(url).anyone.send('GET', '/stand-in/tokens'))).toBe('404 not_found');
    expect((await stat(join(storage.dataDir, 'brickbid.sqlite'))).mode & 0o077).toBe(0);
  });
});
