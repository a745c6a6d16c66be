import type { SignInMethod } from '@golf/core/schemas/account';
import { useCallback, useEffect, useState } from 'react';
import { ApiError, messageOf } from '@/services/api/client';
import { takeWaitingAnswer } from '@/services/auth/providerVisit';
import { fetchSignInMethod, finishProviderSignIn, signInOnStandIn, signInWithProvider } from '@/services/auth/signIn';
import { knownKey } from '@/services/auth/standInKey';

export interface SignInFlow {
  /** Null until the server has answered. */
  method: SignInMethod | null;
  busy: boolean;
  failure: string | null;
  /** The field for a stand-in's key, shown when no good key came with the link. */
  keyField: { value: string; onChangeText: (text: string) => void; error: string | undefined } | null;
  /** `name` chooses another of the stand-in's users. */
  signIn: (name?: string) => void;
}

export function useSignIn(): SignInFlow {
  const [method, setMethod] = useState<SignInMethod | null>(null);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [key, setKey] = useState(knownKey);
  const [keyError, setKeyError] = useState<string>();

  const attempt = useCallback(async (work: () => Promise<void>) => {
    setBusy(true);
    setFailure(null);
    try {
      await work();
    } catch (error) {
      if (error instanceof ApiError && error.field === 'key') setKeyError(error.fieldMessage);
      else setFailure(`Could not sign you in. ${messageOf(error)}`);
    } finally {
      setBusy(false);
    }
  }, []);

  useEffect(() => {
    // The button asks again, and reports a failure then.
    fetchSignInMethod().then(setMethod, () => undefined);
    const answer = takeWaitingAnswer();
    if (answer) void attempt(() => finishProviderSignIn(answer));
  }, [attempt]);

  async function signIn(name: string): Promise<void> {
    const current = method ?? (await fetchSignInMethod());
    setMethod(current);
    await (current.provider ? signInWithProvider(current.provider) : signInOnStandIn(name, key));
  }

  const asksForKey = keyError !== undefined || (method?.needsKey && !knownKey());
  return {
    method,
    busy,
    failure,
    keyField: asksForKey ? { value: key, onChangeText: setKey, error: keyError } : null,
    signIn: (name = '') => void attempt(() => signIn(name)),
  };
}
