// The address bar holds a link for as long as sign-in takes.
export { linking as linkingOptions } from './linking';

const SEEN = 'opened';

/** A reload, or Home asked for in a tab that is already in use, is not a fresh opening. */
export async function followAddress(): Promise<boolean> {
  const fresh = sessionStorage.getItem(SEEN) === null;
  sessionStorage.setItem(SEEN, 'yes');
  return fresh && location.pathname === '/';
}

export function forgetAddress(): void {
  history.replaceState(null, '', '/');
}
