import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { answerApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';
import { ana } from '@/testing/user';
import SignInScreen from './SignInScreen';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_algorithm, text, options) => crypto.hash('sha256', text, options?.encoding ?? 'hex'),
  };
});

const provider = { name: 'Clubhouse', clientId: 'golf', authorizationEndpoint: 'https://id.example.org/go?realm=club' };
const sha256 = (text, encoding) => createHash('sha256').update(text).digest(encoding);

async function signInAnswered(answer: (asked: URLSearchParams) => string) {
  const requests = answerApi({
    'GET /auth/method': { provider, needsKey: false },
    'POST /auth/token': { providerToken: 'id-token' },
    'POST /auth/session': { token: 'session-token', user: ana },
  });
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, link) => ({
    type: 'success',
    url: `${link}?${answer(new URL(url).searchParams)}`,
  }));
  renderScreen(SignInScreen);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in with Clubhouse' }));
  return requests;
}

test('the system’s browser runs the code flow with PKCE, and the session goes to the secure store', async () => {
  let asked;
  const requests = await signInAnswered((query) => `code=abc&state=${(asked = query).get('state')}`);
  await waitFor(() => expect(JSON.stringify(jest.mocked(setItemAsync).mock.calls)).toContain('session-token'));
  const [, { body: grant }, { body: proof }] = requests;
  expect(Object.fromEntries(asked)).toMatchObject({
    realm: 'club',
    redirect_uri: grant.redirectUri,
    code_challenge: sha256(grant.codeVerifier, 'base64url'),
    nonce: sha256(proof.nonce, 'hex'),
  });
});

test('an answer to another attempt is not used', async () => {
  const requests = await signInAnswered(() => 'code=abc&state=another');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeTruthy();
  expect(requests).toHaveLength(1);
});
