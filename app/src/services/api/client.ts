import type { ErrorReply } from '@golf/core/schemas/common';
import axios, { type AxiosError } from 'axios';
import { endSession, useSession } from '@/stores/session';
import { ApiError } from './ApiError';
import { serverUrl } from './serverUrl';

export { ApiError, hasStatus, messageOf } from './ApiError';
export { serverUrl };

const TIMEOUT_MS = 15_000;

/** Every call to our server. It carries the session, and rejects with an `ApiError`. */
export const api = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS });

/** A path on our server, such as a signed media address, in the form an image or a link needs. */
export function absoluteUrl(path: string): string {
  return path.startsWith('/') ? serverUrl + path : path;
}

function bearer(): string | null {
  const { token } = useSession.getState();
  return token && `Bearer ${token}`;
}

function toApiError({ response }: AxiosError<Partial<ErrorReply> | null>): ApiError {
  if (!response) return new ApiError(0, 'offline', 'No connection. Try again when you have signal.');
  const error = response.data?.error;
  if (error?.message) return new ApiError(response.status, error.code, error.message, error.field);
  return new ApiError(response.status, 'unavailable', 'The server is not answering. Try again in a moment.');
}

api.interceptors.request.use(
  (config) => {
    config.headers.Authorization ??= bearer();
    return config;
  },
  null,
  // Read at the call, so that a request never goes out under an account that signed in just after it.
  { synchronous: true },
);

api.interceptors.response.use(null, (error: AxiosError<Partial<ErrorReply> | null>) => {
  if (axios.isCancel(error as unknown)) throw error;
  // A late refusal of an earlier session must not end the present one.
  const sent = error.config?.headers.Authorization;
  if (error.response?.status === 401 && sent && sent === bearer()) void endSession();
  throw toApiError(error);
});
