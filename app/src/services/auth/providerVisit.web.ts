import type { IdentityProvider } from '@golf/core/schemas/account';
import { WEB_RETURN_PATH } from '@golf/core/signIn';
import type { Attempt } from './authRequest';
import type { ProviderAnswer } from './providerVisit';

const STORAGE_KEY = 'signInAttempt';

/** Leaves for the provider's page. A pop-up would be blocked, as the tap is long past once this code has loaded. */
export async function visitProvider(provider: IdentityProvider): Promise<ProviderAnswer | null> {
  if (!isSecureContext) throw new Error('Open this app by its https address.');
  const { prepareAttempt } = await import('./authRequest');
  const { url, attempt } = await prepareAttempt(provider, location.origin + WEB_RETURN_PATH);
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ attempt, from: location.href }));
  location.assign(url);
  return null;
}

/** The answer that this page was opened with. The address goes back to the link that the user first followed. */
export function takeWaitingAnswer(): ProviderAnswer | null {
  if (location.pathname !== WEB_RETURN_PATH) return null;
  const url = location.href;
  const stored = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as { attempt: Attempt; from: string } | null;
  sessionStorage.removeItem(STORAGE_KEY);
  history.replaceState(null, '', stored?.from ?? '/');
  return stored && { attempt: stored.attempt, url };
}
