import { MINUTE } from '@brickbid/domain/time';
import { hash, verify } from '@node-rs/argon2';
import { LRUCache } from 'lru-cache';
import type { Platform } from '../platform/platform';
import { badField, Refusal } from '../platform/refusal';

const MOST_FAILURES = 10;
const FAILURE_WINDOW = 15 * MINUTE;

// Keyboards differ in how they compose accented letters.
const normalised = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

export async function passwordMatches(stored: string | null | undefined, password: string): Promise<boolean> {
  return stored ? verify(stored, normalised(password)) : false;
}

export type GuessGuard = <T>(key: string, guess: () => Promise<T>) => Promise<T>;

/** Refuses more guesses under a key after too many wrong ones. A wrong guess is one that throws a refusal. */
export function guessGuard({ settings }: Platform): GuessGuard {
  const failures = new LRUCache<string, number>({ max: 50_000, ttl: FAILURE_WINDOW, noUpdateTTL: true });
  return async (key, guess) => {
    const count = failures.get(key) ?? 0;
    if (count >= MOST_FAILURES && settings.rateLimit > 0) {
      const minutes = Math.ceil(failures.getRemainingTTL(key) / MINUTE);
      throw new Refusal(429, {
        reason: 'too_many_tries',
        message: `Too many wrong tries. Try again in ${minutes} min.`,
      });
    }
    // Counted before the answer is known, or guesses sent at once would all get through.
    failures.set(key, count + 1);
    try {
      const result = await guess();
      failures.delete(key);
      return result;
    } catch (error) {
      if (!(error instanceof Refusal)) failures.set(key, (failures.get(key) ?? 1) - 1);
      throw error;
    }
  };
}

/** Makes the check that a signed-in person passes again before a grave step. */
export function passwordCheck(platform: Platform) {
  const guarded = guessGuard(platform);
  return (userId: string, field: string, password: string): Promise<void> =>
    guarded(userId, async () => {
      const user = await platform.db
        .selectFrom('users')
        .select('password_hash')
        .where('id', '=', userId)
        .executeTakeFirst();
      if (!(await passwordMatches(user?.password_hash, password))) {
        throw badField(field, { reason: 'wrong_password', message: 'That is not your password.' });
      }
    });
}
