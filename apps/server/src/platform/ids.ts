import { createHash, randomInt } from 'node:crypto';
import { uuidv7 } from 'uuidv7';

/** Ids grow with time, so lists page by id and new rows land at the end of each index. */
export const newId = (): string => uuidv7();

// Crockford's alphabet: nothing in it can be mistaken for something else when read aloud.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A random code in groups of four, such as 7K3F-9QXM. */
export function readableCode(groups: number): string {
  const group = () => Array.from({ length: 4 }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
  return Array.from({ length: groups }, group).join('-');
}

/** A code, or the start of one, as `readableCode` wrote it, however it was typed. */
export function tidyCode(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/(.{4})(?=.)/g, '$1-');
}

export const digest = (text: string): string => createHash('sha256').update(text).digest('base64url');
