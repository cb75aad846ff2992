import { text } from 'node:stream/consumers';
import { SignUp } from '@brickbid/domain/contract';
import askPassword from '@inquirer/password';
import { createOperator } from '../accounts/codes';
import { hashPassword } from '../accounts/passwords';
import { withPlatform } from '../platform/offline';
import { storageSettings, type StorageOptions } from './options';

async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) return askPassword({ message: 'Password:', mask: true });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

export async function addOperator(typedEmail: string, options: StorageOptions): Promise<void> {
  const storage = storageSettings(options);
  const { data, error } = SignUp.safeParse({ email: typedEmail, password: await readPassword() });
  if (error) throw new Error(error.issues[0]?.message);

  const passwordHash = await hashPassword(data.password);
  await withPlatform(storage, ({ transact }) =>
    transact((tx) => createOperator(tx, data.email, passwordHash)),
  );
  console.log(`${data.email} is now an operator.`);
}
