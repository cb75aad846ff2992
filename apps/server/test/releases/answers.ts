import { hash } from 'node:crypto';
import type { ApiClient } from '../support/api';

/** What a person is told at each path. A photo is given as its digest. */
export async function answersOf(person: ApiClient, paths: readonly string[]) {
  const answers: Record<string, unknown> = {};
  for (const path of paths) {
    const answer = await person.get(path);
    answers[path] = Buffer.isBuffer(answer) ? hash('sha256', answer) : answer;
  }
  return answers;
}
