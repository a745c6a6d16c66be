import type { Session } from '@golf/core/schemas/account';

const KEY = 'session';

export async function readSession(): Promise<Session | null> {
  return JSON.parse(localStorage.getItem(KEY) ?? 'null');
}

export async function writeSession(session: Session | null): Promise<void> {
  if (session) localStorage.setItem(KEY, JSON.stringify(session));
  else localStorage.removeItem(KEY);
}

export function onSessionChangedElsewhere(listener: () => void): void {
  addEventListener('storage', ({ key }) => {
    if (key === KEY || key === null) listener();
  });
}
