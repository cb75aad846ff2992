/** Why something can't be done: a stable code, and a sentence for the user. */
export interface Problem {
  reason: string;
  message: string;
}
