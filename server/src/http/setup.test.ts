import { expect, test } from 'vitest';
import { request } from '../testing/golfer';
import { useServer } from '../testing/useServer';
import { REQUESTS_PER_MINUTE } from './rateLimits';
import { MAX_BODY_BYTES } from './setup';

const server = useServer({ RATE_LIMIT_PER_MINUTE: '' });

test('one golfer who passes the rate limit does not hold up another on the same Wi-Fi', async () => {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  let reply = await ana.send('GET', '/me');
  expect(Number(reply.headers.get('x-ratelimit-limit'))).toBe(REQUESTS_PER_MINUTE);
  for (let sent = 0; reply.status === 200 && sent < 3 * REQUESTS_PER_MINUTE; sent++)
    reply = await ana.send('GET', '/me');
  expect([reply.status, reply.body.error.code, reply.headers.has('retry-after')]).toEqual([429, 'rate_limited', true]);
  expect((await ben.send('GET', '/me')).status).toBe(200);
});

test('requests with a dead token are counted by address, and hold up nobody who is signed in', async () => {
  const cara = await server.signUp('Cara');
  const statuses = [];
  for (let sent = 0; sent < 4; sent++) statuses.push((await request(`${server.url}/me/export`, 'GET', 'dead')).status);
  expect(statuses).toEqual([401, 401, 401, 429]);
  const reply = await server.app.inject({ url: '/me/export', headers: { authorization: `Bearer ${cara.token}` } });
  expect(reply.statusCode).toBe(200);
});

test.each([
  [413, 'application/json', JSON.stringify('x'.repeat(MAX_BODY_BYTES))],
  [400, 'application/json', '{"providerToken":'],
  [400, 'application/json', '['.repeat(100_000) + ']'.repeat(100_000)],
  [400, 'application/json', '{"__proto__":{}}'],
  [400, 'application/xml', '<local/>'],
])('a bad body gets %i and the usual shape (%#)', async (status, type, payload) => {
  const reply = await server.app.inject({
    method: 'POST',
    url: '/auth/session',
    headers: { 'content-type': type },
    payload,
  });
  expect([reply.statusCode, typeof reply.json().error.message]).toEqual([status, 'string']);
});

test.each(['/rounds/%E0%A4%A', '/..%2f..%2fpackage.json', '/a%00.js', '/nothing', '/nothing.js'])(
  '%s is refused',
  async (path) => {
    const reply = await server.app.inject(path);
    expect([400, 403, 404]).toContain(reply.statusCode);
    expect(reply.json().error.code).toBeTypeOf('string');
  },
);

test('replies carry security headers, are not cached, and are compressed when large', async () => {
  const { headers } = await request(`${server.url}/openapi.json`, 'GET');
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
    'content-encoding': expect.stringMatching(/br|gzip/),
  });
});
