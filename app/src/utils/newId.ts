import { randomUUID } from 'expo-crypto';

/** The device makes every id, so that work starts with no signal and a repeated request does nothing. */
export function newId(): string {
  return randomUUID();
}
