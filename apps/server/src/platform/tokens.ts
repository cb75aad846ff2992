import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AccessClaims } from '@brickbid/domain/contract';
import { createSigner, createVerifier } from 'fast-jwt';
import { errorCode } from './database/engine';

const LEAST_SECRET_LENGTH = 32;

/** Linking a finished draft makes this safe in a crash, and for servers that start at once. */
async function createSecret(file: string): Promise<void> {
  const draft = `${file}.${randomBytes(6).toString('hex')}`;
  try {
    await writeFile(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    await link(draft, file);
  } catch (error) {
    if (errorCode(error) !== 'EEXIST') throw error;
  } finally {
    await rm(draft, { force: true });
  }
}

/** Reads the signing secret, which is made at first start. */
export async function loadSecret(dataDir: string): Promise<string> {
  const file = join(dataDir, 'secret');
  if (!existsSync(file)) await createSecret(file);
  const secret = (await readFile(file, 'utf8')).trim();
  if (secret.length < LEAST_SECRET_LENGTH) {
    throw new Error(`${file} is too short to be safe. Delete it, and a new one is made.`);
  }
  return secret;
}

export interface TokenKind<Claims> {
  sign: (claims: Claims) => string;
  /** Undefined if the token is forged, damaged, expired or of another kind. */
  read: (token: string) => Claims | undefined;
}

function tokenKind<Claims extends object>(key: string): TokenKind<Claims> {
  const sign = createSigner({ key, noTimestamp: true });
  const verify = createVerifier({ key, algorithms: ['HS256'], cache: 10_000 });
  return {
    sign: (claims) => sign(claims),
    read(token) {
      try {
        return verify(token) as Claims;
      } catch {
        return undefined;
      }
    },
  };
}

export function createTokens(secret: string) {
  return {
    access: tokenKind<AccessClaims>(`access:${secret}`),
    refresh: tokenKind<{ sid: string }>(`refresh:${secret}`),
  };
}

export type Tokens = ReturnType<typeof createTokens>;
