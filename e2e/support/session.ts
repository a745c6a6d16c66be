import type { Golfer } from '../../server/src/testing/golfer';

/** A browser's `storageState` in which this golfer is signed in. */
export async function signedIn(url: string, golfer: Golfer) {
  const value = JSON.stringify({ token: golfer.token, user: await golfer.get('/me') });
  return { cookies: [], origins: [{ origin: url, localStorage: [{ name: 'session', value }] }] };
}
