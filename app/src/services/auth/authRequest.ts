import type { IdentityProvider } from '@golf/core/schemas/account';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

/** The secrets of one trip to the provider, needed again when it answers. */
export interface Attempt {
  state: string;
  nonce: string;
  codeVerifier: string;
  redirectUri: string;
}

/** The provider's page to open, for the code flow with PKCE. The provider is shown only a hash of the nonce. */
export async function prepareAttempt(
  provider: IdentityProvider,
  redirectUri: string,
): Promise<{ url: string; attempt: Attempt }> {
  const nonce = randomUUID();
  const endpoint = new URL(provider.authorizationEndpoint);
  const request = new AuthRequest({
    clientId: provider.clientId,
    redirectUri,
    scopes: ['openid', 'profile'],
    state: randomUUID(),
    // expo-auth-session adds its own "?", so any query that the endpoint has must go in as parameters.
    extraParams: {
      ...Object.fromEntries(endpoint.searchParams),
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: endpoint.origin + endpoint.pathname });
  return { url, attempt: { state: request.state, nonce, codeVerifier: request.codeVerifier!, redirectUri } };
}
