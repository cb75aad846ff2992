import { digest } from './ids';
import { Refusal } from './refusal';

/** Stored on the record that a request made, so that a repeat finds it and no reply is kept. */
export interface RequestMark {
  idempotency_key: string | null;
  request_hash: string | null;
}

export function markOf(headers: { 'idempotency-key'?: string }, body: unknown): RequestMark {
  const key = headers['idempotency-key'];
  return { idempotency_key: key ?? null, request_hash: key ? digest(JSON.stringify(body)) : null };
}

/** The record made by an earlier request with this key, if there was one. */
export async function earlierRecord<Row extends RequestMark>(
  mark: RequestMark,
  find: (key: string) => Promise<Row | undefined>,
): Promise<Row | undefined> {
  const earlier = mark.idempotency_key === null ? undefined : await find(mark.idempotency_key);
  if (earlier && earlier.request_hash !== mark.request_hash) {
    throw new Refusal(422, {
      reason: 'idempotency_key_reused',
      message: 'This Idempotency-Key was already used for a different request.',
    });
  }
  return earlier;
}
