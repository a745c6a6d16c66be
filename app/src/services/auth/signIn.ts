import type { CodeGrant, IdentityProvider, Session, SignIn, SignInMethod } from '@golf/core/schemas/account';
import { api } from '@/services/api/client';
import { startSession } from '@/stores/session';
import { visitProvider, type ProviderAnswer } from './providerVisit';

export async function fetchSignInMethod(): Promise<SignInMethod> {
  return (await api.get<SignInMethod>('/auth/method')).data;
}

async function openSession(proof: SignIn): Promise<void> {
  await startSession((await api.post<Session>('/auth/session', proof)).data);
}

/** Signs in as the stand-in's fixed user or, given a name, as someone else. */
export function signInOnStandIn(name: string, key: string): Promise<void> {
  return openSession({ providerToken: name.trim() ? `local:${name.trim()}` : 'local', key: key.trim() || undefined });
}

export async function finishProviderSignIn({ attempt, url }: ProviderAnswer): Promise<void> {
  const { state, nonce, ...secrets } = attempt;
  const answer = new URL(url).searchParams;
  const code = answer.get('code');
  if (answer.get('state') !== state) throw new Error('The answer belongs to another attempt.');
  if (!code) throw new Error('The provider refused it.');
  const { data } = await api.post<{ providerToken: string }>('/auth/token', { code, ...secrets } satisfies CodeGrant);
  await openSession({ providerToken: data.providerToken, nonce });
}

export async function signInWithProvider(provider: IdentityProvider): Promise<void> {
  const answer = await visitProvider(provider);
  if (answer) await finishProviderSignIn(answer);
}
