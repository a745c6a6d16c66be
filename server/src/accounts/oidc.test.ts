import { UnsecuredJWT } from 'jose';
import { hash } from 'node:crypto';
import { OAuth2Issuer, OAuth2Server } from 'oauth2-mock-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { request } from '../testing/golfer';
import { useServer } from '../testing/useServer';

const NONCE = 'known-to-this-phone-alone';
const provider = new OAuth2Server();
const now = () => Math.floor(Date.now() / 1000);
const goodClaims = { sub: 'ana', aud: 'golf', name: 'Ana Ruiz', nonce: hash('sha256', NONCE) };

beforeAll(async () => {
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
});
afterAll(() => provider.stop());
const server = useServer(() => ({ OIDC_ISSUER: provider.issuer.url!, OIDC_CLIENT_ID: 'golf' }));

const idToken = (claims = {}, kid?: string, issuer = provider.issuer) =>
  issuer.buildToken({ kid, scopesOrTransform: (_header, payload) => Object.assign(payload, goodClaims, claims) });
const signIn = (providerToken: string, nonce = NONCE) =>
  request(`${server.url}/auth/session`, 'POST', undefined, { providerToken, nonce });

test('a good token signs the same person in each time, under the provider’s name for them', async () => {
  const [first, second] = [await signIn(await idToken()), await signIn(await idToken())];
  expect(second.body.user).toMatchObject({ id: first.body.user.id, displayName: 'Ana Ruiz' });
  expect((await signIn(await idToken({ sub: 'ben' }))).body.user.id).not.toBe(first.body.user.id);
});

test.each([
  { iss: 'https://example.org' },
  { aud: 'another-app' },
  { aud: ['golf', 'another-app'], azp: 'another-app' },
  { exp: now() - 120 },
  { iat: now() - 3600 },
  { nonce: 'another' },
  { nonce: undefined },
  { sub: undefined },
])('refuses a token with %o', async (claims) => {
  expect((await signIn(await idToken(claims))).status).toBe(401);
});

test('refuses a wrong signature, no signature, a copied token and the stand-in’s', async () => {
  const { kid } = provider.issuer.keys.toJSON()[0];
  const other = Object.assign(new OAuth2Issuer(), { url: provider.issuer.url });
  await other.keys.generate('RS256', { kid });
  const unsigned = new UnsecuredJWT(goodClaims).setIssuer(provider.issuer.url!).setIssuedAt().setExpirationTime('1h');
  const replies = await Promise.all([
    signIn(await idToken({}, kid, other)),
    signIn(unsigned.encode()),
    signIn(await idToken(), goodClaims.nonce),
    signIn('local'),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 401, 401]);
});

test('follows the provider to a new key', async () => {
  const { kid } = await provider.issuer.keys.generate('ES256');
  const token = await idToken({}, kid);
  await vi.waitFor(async () => expect((await signIn(token)).status).toBe(200), { timeout: 20_000, interval: 300 });
});

test('a phone’s answer is handed on to the app', async () => {
  const { headers } = await server.app.inject('/auth/phone?code=a%26b&state=c&other=d');
  expect(headers.location).toBe('golftrips://sign-in?code=a%26b&state=c');
});
