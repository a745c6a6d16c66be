import type { IdentityProvider } from '@golf/core/schemas/account';
import { PHONE_RETURN_LINK, PHONE_RETURN_PATH } from '@golf/core/signIn';
import { openAuthSessionAsync } from 'expo-web-browser';
import { serverUrl } from '@/services/api/client';
import { prepareAttempt, type Attempt } from './authRequest';

export interface ProviderAnswer {
  attempt: Attempt;
  /** The address that the provider sent the browser back to. */
  url: string;
}

/** Shows the provider's page in the system's browser. Null if the user closes it. */
export async function visitProvider(provider: IdentityProvider): Promise<ProviderAnswer | null> {
  const { url, attempt } = await prepareAttempt(provider, serverUrl + PHONE_RETURN_PATH);
  const result = await openAuthSessionAsync(url, PHONE_RETURN_LINK);
  return result.type === 'success' ? { attempt, url: result.url } : null;
}

/** The answer that the app was opened with. On a phone the app keeps running, and `visitProvider` returns it. */
export function takeWaitingAnswer(): ProviderAnswer | null {
  return null;
}
