import type { Me, Session } from '@golf/core/schemas/account';
import axios from 'axios';
import { create } from 'zustand';
import { serverUrl } from '@/services/api/serverUrl';
import { onSessionChangedElsewhere, readSession, writeSession } from '@/services/storage/sessionVault';

export type SessionState =
  { status: 'restoring' | 'signedOut'; token: null; user: null } | { status: 'signedIn'; token: string; user: Me };

export const useSession = create<SessionState>(() => ({ status: 'restoring', token: null, user: null }));

let lastUser: Me | null = null;
useSession.subscribe(({ user }) => {
  lastUser = user ?? lastUser;
});

/** The signed-in user, for screens behind the sign-in. As a session ends they see its user until they unmount. */
export function useMe(): Me {
  const user = useSession((session) => session.user) ?? lastUser;
  if (!user) throw new Error('useMe needs a signed-in user');
  return user;
}

function show(session: Session | null): void {
  useSession.setState(
    session
      ? { status: 'signedIn', token: session.token, user: session.user }
      : { status: 'signedOut', token: null, user: null },
    true,
  );
}

async function showStored(): Promise<void> {
  show(await readSession().catch(() => null));
}

/** Reads the stored session, which needs no signal, and from then on follows other tabs. */
export async function restoreSession(): Promise<void> {
  onSessionChangedElsewhere(showStored);
  await showStored();
}

export async function startSession(session: Session): Promise<void> {
  await writeSession(session);
  show(session);
}

/** Takes a fresh profile from the server. A late reply about another account is ignored. */
export async function setUser(user: Me): Promise<void> {
  const current = useSession.getState();
  if (current.status !== 'signedIn' || current.user.id !== user.id) return;
  if (JSON.stringify(current.user) === JSON.stringify(user)) return;
  show({ token: current.token, user });
  await writeSession({ token: current.token, user });
}

/** Forgets the session on this device. Unsent writes stay stored for their owner's next sign-in. */
export async function endSession(): Promise<void> {
  show(null);
  await writeSession(null);
}

const signOutListeners = new Set<() => void>();

/** Hears of a sign-out that the user chose, as against a session that ran out. */
export function onSignOut(listener: () => void): void {
  signOutListeners.add(listener);
}

/** Ends the session here at once, and on the server if it can be reached. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  await endSession();
  signOutListeners.forEach((listener) => listener());
  axios.delete(`${serverUrl}/auth/session`, { headers: { Authorization: `Bearer ${token}` } }).catch(() => undefined);
}
