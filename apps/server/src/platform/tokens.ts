import { randomBytes } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AccessClaims } from '@brickbid/domain/contract';
import { createSigner, createVerifier } from 'fast-jwt';

/** Reads the signing secret, made at first start. Linking makes that safe for servers starting at once. */
export async function loadSecret(dataDir: string): Promise<string> {
  const file = join(dataDir, 'secret');
  return readFile(file, 'utf8').catch(async () => {
    const secret = randomBytes(32).toString('base64url');
    const draft = `${file}.${randomBytes(6).toString('hex')}`;
    await writeFile(draft, secret, { mode: 0o600, flush: true });
    await link(draft, file).catch(() => undefined);
    await rm(draft);
    return readFile(file, 'utf8');
  });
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
