import { once } from 'node:events';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { useServer } from '../testing/useServer';

const DEV_ORIGIN = 'http://localhost:8081';
const server = useServer({ DEV_ORIGIN });
const signIn = (options: object) =>
  server.app.inject({ method: 'POST', url: '/auth/session', payload: { providerToken: 'local' }, ...options });

test.each([
  { remoteAddress: '192.0.2.1' },
  { headers: { 'x-forwarded-for': '127.0.0.1' } },
  { headers: { forwarded: 'for=127.0.0.1' } },
  { headers: { host: 'golf.example.org' } },
  { headers: { host: '127.0.0.1.example.org' } },
  { headers: { origin: 'https://example.org' } },
  { headers: { origin: 'http://localhost:9999' } },
  { headers: { origin: 'null' } },
  { headers: { 'sec-fetch-site': 'cross-site', 'sec-fetch-mode': 'no-cors' } },
])('refuses %j', async (options) => {
  const reply = await signIn(options);
  expect([reply.statusCode, reply.json().error.code]).toEqual([403, 'local_only']);
});

test('answers its own pages and the live-reloading bundler’s', async () => {
  expect((await signIn({ headers: { host: '[::1]:3000', origin: 'http://[::1]:3000' } })).statusCode).toBe(200);
  const headers = { origin: DEV_ORIGIN, 'access-control-request-method': 'PUT' };
  for (const reply of [
    await signIn({ headers }),
    await server.app.inject({ method: 'OPTIONS', url: '/me', headers }),
  ]) {
    expect([reply.statusCode < 300, reply.headers['access-control-allow-origin']]).toEqual([true, DEV_ORIGIN]);
  }
});

test('refuses a socket from another site’s page', async () => {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/realtime`, { origin: 'https://example.org' });
  expect((await once(socket, 'error'))[0].message).toContain('403');
});
