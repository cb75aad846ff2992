import type { Refusal } from '@brickbid/domain/contract';

export const OFFLINE_MESSAGE = "You're offline";

/** Every failed call. `message` is a sentence for the user; `status` is 0 when no answer came. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly reason: string;
  readonly fields: NonNullable<Refusal['fields']>;
  readonly details: NonNullable<Refusal['details']>;

  constructor(status: number, refusal: Refusal) {
    super(refusal.message);
    this.status = status;
    this.reason = refusal.reason;
    this.fields = refusal.fields ?? {};
    this.details = refusal.details ?? {};
  }

  static signedOut(): ApiError {
    return new ApiError(401, { reason: 'signed_out', message: 'You have signed out.' });
  }

  /** No answer came, so a write may or may not have happened. */
  get offline(): boolean {
    return this.status === 0;
  }

  /** The server said no, and would say so again. */
  get refused(): boolean {
    return this.status >= 400 && this.status < 500 && this.status !== 408 && this.status !== 429;
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { persist?: boolean };
  }
}
