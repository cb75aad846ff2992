import type { Refusal as RefusalBody } from '@brickbid/domain/contract';
import type { Problem } from '@brickbid/domain/problem';

/** A request that is turned down on purpose. Thrown inside a transaction, it undoes it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.message);
  }
}

export const notSignedIn = () => new Refusal(401, { reason: 'not_signed_in', message: 'Sign in to go on.' });

export const forbidden = (message: string) => new Refusal(403, { reason: 'wrong_role', message });

/** Also the answer for what belongs to someone else, so that ids give nothing away. */
export const notFound = (thing: string) =>
  new Refusal(404, { reason: 'not_found', message: `That ${thing} was not found.` });

export const conflict = ({ reason, message }: Problem, details?: RefusalBody['details']) =>
  new Refusal(409, { reason, message, details });

export const badField = (field: string, { reason, message }: Problem, details?: RefusalBody['details']) =>
  new Refusal(422, { reason, message, fields: { [field]: message }, details });

export function found<T>(row: T | undefined, thing: string): T {
  if (row === undefined) throw notFound(thing);
  return row;
}
