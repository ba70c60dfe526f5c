// Plain JavaScript, so that the source, the bundle and the tests all load this same file in a worker thread.
import { compareSync, hashSync } from 'bcryptjs';

export function createHash({ input, cost }) {
  return hashSync(input, cost);
}

export function compareHash({ input, hash }) {
  return compareSync(input, hash);
}
