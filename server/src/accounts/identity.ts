import { profileChange } from '@golf/core/schemas/account';
import { HttpError } from '../http/errors';

/** Who a sign-in says someone is. */
export interface Identity {
  subject: string;
  /** Offered to a first-time user, who confirms or changes it. */
  displayName: string;
}

export function identity(subject: string, suggestedName: unknown): Identity {
  return {
    subject,
    displayName: profileChange.safeParse({ displayName: suggestedName }).data?.displayName ?? 'Golfer',
  };
}

export function signInRefused(message = 'Sign-in was refused', field?: string): HttpError {
  return new HttpError(401, 'sign_in_refused', message, field);
}
