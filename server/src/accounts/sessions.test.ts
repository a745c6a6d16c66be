import { eq, sql } from 'drizzle-orm';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { apiClient, request } from '../testing/golfer';
import { useServer } from '../testing/useServer';
import { sessions } from './tables';

const server = useServer();
const signIn = (providerToken: string) => request(`${server.url}/auth/session`, 'POST', undefined, { providerToken });
const expireIn = (userId: string, span: string) =>
  server.db
    .update(sessions)
    .set({ expiresAt: sql`now() + ${span}::interval` })
    .where(eq(sessions.userId, userId));

test('the stand-in knows a name in any case, and refuses other tokens', async () => {
  const [first, again, fixed] = [await signIn('local:Ana'), await signIn('local:ana'), await signIn('local')];
  expect(again.body.user).toMatchObject({ id: first.body.user.id, displayName: 'Ana', country: null });
  expect(fixed.body.user.id).not.toBe(first.body.user.id);
  expect((await signIn('locally')).status).toBe(401);
});

test('a token is stored hashed, is renewed by use, and expires without it', async () => {
  const ana = await server.signUp('Ana');
  await expireIn(ana.id, '1 hour');
  await ana.get('/me');
  const [stored] = await server.db.select().from(sessions).where(eq(sessions.userId, ana.id));
  expect(JSON.stringify(stored)).not.toContain(ana.token);
  expect(Date.parse(stored.expiresAt) - Date.now()).toBeGreaterThan(89 * 86_400_000);
  await expireIn(ana.id, '-1 second');
  expect((await ana.send('GET', '/me')).status).toBe(401);
});

test('signing out ends one session and its socket; signing out everywhere ends the rest', async () => {
  const ana = await server.signUp('Ana');
  const another = async () => apiClient(server.url, (await signIn(ana.providerToken)).body.token);
  const [tablet, laptop] = [await another(), await another()];
  const statuses = () => Promise.all([ana, tablet, laptop].map(async (one) => (await one.send('GET', '/me')).status));
  const { socket } = await ana.listen();
  await Promise.all([once(socket, 'close'), ana.delete('/auth/session')]);
  expect(await statuses()).toEqual([401, 200, 200]);
  await tablet.delete('/auth/sessions');
  expect(await statuses()).toEqual([401, 401, 401]);
});
