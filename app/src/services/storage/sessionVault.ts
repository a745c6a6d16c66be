import type { Session } from '@golf/core/schemas/account';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

// Background location can wake the app while the screen is locked, when the default level cannot be read.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readSession(): Promise<Session | null> {
  return JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null');
}

export async function writeSession(session: Session | null): Promise<void> {
  if (session) await SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS);
  else await SecureStore.deleteItemAsync(KEY, OPTIONS);
}

/** Only a browser has other tabs that can change the session. */
export function onSessionChangedElsewhere(_listener: () => void): void {}
