import { v4 } from 'uuid';

/** A browser has no `crypto.randomUUID` on plain HTTP, which is how a phone reaches a laptop on the same network. */
export function newId(): string {
  return v4();
}
