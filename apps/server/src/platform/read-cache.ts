import { MINUTE } from '@brickbid/domain/time';
import { LRUCache } from 'lru-cache';
import type { Signal } from './signals';

/** What a kept value was read from. The last two end in a user's id. */
export type Subject = 'market' | 'catalogue' | `sessions ${string}` | `orders ${string}`;

const MOST_BYTES = 16 * 2 ** 20;
const BYTES_PER_ENTRY = 500;

function outdatedBy(signal: Signal): Subject | 'everything' | undefined {
  switch (signal.type) {
    case 'catalogue_changed':
      return 'catalogue';
    case 'signed_out':
      return `sessions ${signal.to}`;
    case 'status_changed':
    case 'bid_new':
      return `orders ${signal.to}`;
    case 'market_changed':
    case 'person_changed':
    case 'signals_lost':
      return 'everything';
    default:
      return undefined;
  }
}

/**
 * Keeps what is read far more often than it changes, until a signal outdates it. A request first
 * catches up on signals, so nothing kept is older than a write that any server has acknowledged.
 */
export class ReadCache {
  /** A subject's edition is replaced when it changes, which outdates every value read under the old one. */
  readonly #editions = new LRUCache<Subject, object>({ max: 20_000, memoMethod: () => ({}) });
  readonly #values = new LRUCache<string, { edition: object; value: unknown }>({
    maxSize: MOST_BYTES,
    ttl: MINUTE,
  });

  constructor(private readonly hearsSignals: () => boolean) {}

  async read<T>(
    subject: Subject,
    key: string,
    load: () => Promise<T>,
    bytesOf?: (value: T) => number,
  ): Promise<T> {
    if (!this.hearsSignals()) return load();
    const edition = this.#editions.memo(subject);
    const name = `${subject} ${key}`;
    const kept = this.#values.get(name);
    if (kept?.edition === edition) return kept.value as T;

    const value = await load();
    this.#values.set(
      name,
      { edition, value },
      { size: BYTES_PER_ENTRY + name.length + (bytesOf?.(value) ?? 0) },
    );
    return value;
  }

  hear(signal: Signal): void {
    const outdated = outdatedBy(signal);
    if (outdated === 'everything') {
      this.#editions.clear();
      this.#values.clear();
    } else if (outdated) {
      this.#editions.delete(outdated);
    }
  }
}
