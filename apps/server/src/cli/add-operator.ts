import { text } from 'node:stream/consumers';
import { SignUp } from '@brickbid/domain/contract';
import askPassword from '@inquirer/password';
import Fastify from 'fastify';
import { createOperator } from '../accounts/codes';
import { hashPassword } from '../accounts/passwords';
import { openPlatform } from '../platform/platform';
import { storageSettings, type StorageOptions } from './options';

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) return askPassword({ message: 'Password:', mask: true });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

export async function addOperator(typedEmail: string, options: StorageOptions): Promise<void> {
  const { data, error } = SignUp.safeParse({ email: typedEmail, password: await readPassword() });
  if (error) throw new Error(error.issues[0]?.message);

  const passwordHash = await hashPassword(data.password);
  const settings = { ...storageSettings(options), host: '', port: 0, rateLimit: 0, logLevel: 'silent' };
  const platform = await openPlatform(settings, Fastify().log);
  await platform
    .transact((tx) => createOperator(tx, data.email, passwordHash))
    .finally(platform.engine.close);
  console.log(`${data.email} is now an operator.`);
}
