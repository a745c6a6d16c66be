import * as SecureStore from 'expo-secure-store';
import { restoreSession, signOut, startSession, useSession } from '@/stores/session';
import { answerApi, refuse } from '@/testing/api';
import { ana } from '@/testing/user';
import { api } from './client';

beforeEach(() => startSession({ token: 'first', user: ana }));

test('the session is kept in the secure store, and comes back with no signal', async () => {
  useSession.setState({ status: 'restoring', token: null, user: null });
  await restoreSession();
  expect(useSession.getState()).toEqual({ status: 'signedIn', token: 'first', user: ana });
  expect(await SecureStore.getItemAsync('session')).toContain('first');
});

test('signing out needs no signal, and asks the server to revoke the token', async () => {
  const requests = answerApi({});
  await signOut();
  expect(await SecureStore.getItemAsync('session')).toBeNull();
  await new Promise((resolve) => setTimeout(resolve));
  expect(requests.map(({ route, config }) => [route, config.headers.Authorization])).toEqual([
    ['DELETE /auth/session', 'Bearer first'],
  ]);
});

test('a refusal names its field, and no reply is status 0', async () => {
  answerApi({ 'POST /trips': refuse(400, 'name: Must not be empty', 'name') });
  const error = await api.post('/trips').catch((caught) => caught);
  expect([error.status, error.field, error.fieldMessage]).toEqual([400, 'name', 'Must not be empty']);
  await expect(api.get('/trips')).rejects.toMatchObject({ status: 0 });
  expect(useSession.getState().status).toBe('signedIn');
});

test('a 401 ends the session that it refused, and not a later one', async () => {
  answerApi({
    'GET /me': refuse(401),
    'GET /slow': () => startSession({ token: 'second', user: ana }).then(() => refuse(401)),
  });
  await expect(api.get('/slow')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().token).toBe('second');
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().status).toBe('signedOut');
});
