import type { SignInMethod } from '@golf/core/schemas/account';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ApiError, messageOf } from '@/services/api/client';
import { takeWaitingAnswer } from '@/services/auth/providerVisit';
import { fetchSignInMethod, finishProviderSignIn, signInOnStandIn, signInWithProvider } from '@/services/auth/signIn';
import { knownKey } from '@/services/auth/standInKey';

interface SignInFlow {
  /** Null until the server has answered. */
  method: SignInMethod | null;
  busy: boolean;
  failure: string | null;
  /** The field for a stand-in's key, shown when no good key came with the link. */
  keyField: { value: string; onChangeText: (text: string) => void; error: string | undefined } | null;
  /** A `name` that is not blank chooses another of the stand-in's users. */
  signIn: (name: string) => void;
}

const isAboutKey = (error: Error): error is ApiError => error instanceof ApiError && error.field === 'key';

export function useSignIn(): SignInFlow {
  const [method, setMethod] = useState<SignInMethod | null>(null);
  const [key, setKey] = useState(knownKey);
  const [keyError, setKeyError] = useState<string>();
  const {
    mutate: attempt,
    isPending,
    error,
  } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
    onError: (refusal) => isAboutKey(refusal) && setKeyError(refusal.fieldMessage),
  });

  useEffect(() => {
    // The button asks again, and reports a failure then.
    fetchSignInMethod().then(setMethod, () => undefined);
    const answer = takeWaitingAnswer();
    if (answer) attempt(() => finishProviderSignIn(answer));
  }, [attempt]);

  async function signIn(name: string): Promise<void> {
    const current = method ?? (await fetchSignInMethod());
    setMethod(current);
    await (current.provider ? signInWithProvider(current.provider) : signInOnStandIn(name, key));
  }

  const asksForKey = keyError !== undefined || (method?.needsKey && !knownKey());
  return {
    method,
    busy: isPending,
    failure: error && !isAboutKey(error) ? `Could not sign you in. ${messageOf(error)}` : null,
    keyField: asksForKey ? { value: key, onChangeText: setKey, error: keyError } : null,
    signIn: (name) => attempt(() => signIn(name)),
  };
}
