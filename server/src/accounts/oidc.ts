import type { CodeGrant, IdentityProvider, SignIn } from '@golf/core/schemas/account';
import type { FastifyBaseLogger } from 'fastify';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { hash } from 'node:crypto';
import { z } from 'zod';
import type { Config } from '../config';
import { HttpError } from '../http/errors';
import { identity, signInRefused, type Identity } from './identity';

const TIMEOUT_MS = 8000;
/** A token signed with an unknown key fetches the keys again, but no more often than this. */
const KEY_REFETCH_MS = 1000;
const CLOCK_TOLERANCE_SECONDS = 30;
const MAX_TOKEN_AGE = '10 minutes';

const endpoint = z.url({ protocol: /^https?$/ });
const discoveryDocument = z.object({
  issuer: z.string(),
  authorization_endpoint: endpoint,
  token_endpoint: endpoint,
  jwks_uri: endpoint,
  token_endpoint_auth_methods_supported: z.array(z.string()).default(['client_secret_basic']),
});
type Discovered = z.infer<typeof discoveryDocument> & { keys: JWTVerifyGetKey };

interface OpenIdProvider {
  describe: () => Promise<IdentityProvider>;
  /** Trades a code for its ID token. The server does this, so that a client secret never reaches a phone. */
  redeem: (grant: CodeGrant) => Promise<string>;
  identify: (signIn: SignIn) => Promise<Identity>;
}

export function openIdProvider(config: Config, log: FastifyBaseLogger): OpenIdProvider {
  const { OIDC_ISSUER: issuer = '', OIDC_CLIENT_ID: clientId = '', OIDC_CLIENT_SECRET: secret } = config;
  let discovered: Discovered | undefined;

  function unavailable(err: unknown): never {
    log.warn({ err }, 'The sign-in provider failed');
    throw new HttpError(503, 'provider_unavailable', 'The sign-in provider is not answering');
  }

  function refuse(reason: string): never {
    log.warn({ reason }, 'A sign-in was refused');
    throw signInRefused();
  }

  async function discover(): Promise<Discovered> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const reply = await fetch(`${issuer}/.well-known/openid-configuration`, { signal });
    if (!reply.ok) throw new Error(`Discovery at OIDC_ISSUER answered ${reply.status}`);
    const found = discoveryDocument.parse(await reply.json());
    if (found.issuer.replace(/\/$/, '') !== issuer) throw new Error(`OIDC_ISSUER should be ${found.issuer}`);
    const options = { timeoutDuration: TIMEOUT_MS, cooldownDuration: KEY_REFETCH_MS };
    return { ...found, keys: createRemoteJWKSet(new URL(found.jwks_uri), options) };
  }

  // Asked for at the first sign-in, so a provider that is down keeps nobody with a session from playing.
  const metadata = async (): Promise<Discovered> => (discovered ??= await discover().catch(unavailable));

  async function verify(idToken: string): Promise<JWTPayload> {
    const { keys, issuer } = await metadata();
    try {
      const { payload } = await jwtVerify(idToken, keys, {
        issuer,
        audience: clientId,
        requiredClaims: ['sub', 'exp', 'nonce'],
        maxTokenAge: MAX_TOKEN_AGE,
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      // jose gives its generic code to a key set that could not be fetched.
      const tokenAtFault =
        error instanceof errors.JOSEError && ![errors.JOSEError.code, errors.JWKSTimeout.code].includes(error.code);
      return tokenAtFault ? refuse(error.message) : unavailable(error);
    }
  }

  return {
    async describe() {
      const { authorization_endpoint: authorizationEndpoint } = await metadata();
      return { name: config.OIDC_NAME ?? null, clientId, authorizationEndpoint };
    },

    async redeem({ code, codeVerifier, redirectUri }) {
      const { token_endpoint: url, token_endpoint_auth_methods_supported: methods } = await metadata();
      const headers = new Headers({ accept: 'application/json' });
      const body = new URLSearchParams({
        grant_type: 'authorization_code',
        client_id: clientId,
        code,
        code_verifier: codeVerifier,
        redirect_uri: redirectUri,
      });
      if (secret && methods.includes('client_secret_basic')) {
        headers.set('authorization', `Basic ${btoa([clientId, secret].map(encodeURIComponent).join(':'))}`);
      } else if (secret) body.set('client_secret', secret);

      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const reply = await fetch(url, { method: 'POST', headers, body, signal }).catch(unavailable);
      if (reply.status >= 500) unavailable(new Error(`The token endpoint answered ${reply.status}`));
      const answer = (await reply.json().catch(unavailable)) as { id_token?: string; error?: string };
      return answer.id_token ?? refuse(answer.error ?? 'no ID token');
    },

    async identify({ providerToken, nonce }) {
      const claims = await verify(providerToken);
      // Only the device that began the sign-in knows what the nonce is a hash of, so a copied token is of no use.
      if (!nonce || claims.nonce !== hash('sha256', nonce)) refuse('wrong nonce');
      if (claims.azp !== undefined && claims.azp !== clientId) refuse('issued to another client');
      return identity(`${claims.iss} ${claims.sub}`, claims.name ?? claims.preferred_username);
    },
  };
}
