import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { expect, test, vi } from 'vitest';
import { version } from '../packageFiles';
import { runCommand, scratchFolder, serveCommand } from '../testing/command';
import { request, signUp } from '../testing/golfer';

test('--help and --version answer', async () => {
  expect((await runCommand(['--version'])).out.trim()).toBe(version);
  expect((await runCommand(['--help'])).out).toMatch(/backup[^]*DATABASE_URL/);
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ PUBLIC_URL: 'golf.example.org' }, 'PUBLIC_URL must be an address'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be'],
  [{ OIDC_ISSUER: 'http://127.0.0.1:1' }, 'OIDC_ISSUER also needs OIDC_CLIENT_ID'],
  [{ HOST: '0.0.0.0' }, 'would let anyone sign in'],
  [{ DATA_DIR: '/dev/null/data' }, 'Cannot write to DATA_DIR'],
])('%j is explained in one line', async (settings, message) => {
  const { code, err } = await runCommand([], settings);
  expect([code, err.trim().split('\n')]).toEqual([1, [expect.stringContaining(message)]]);
});

test('a busy port and a folder in use are each explained, and the first server carries on', async () => {
  const DATA_DIR = scratchFolder();
  const { url } = await serveCommand({ DATA_DIR });
  const PORT = new URL(url).port;
  expect((await runCommand([], { PORT })).err).toBe(`Port ${PORT} is in use. Stop what has it, or set another PORT.\n`);
  expect((await runCommand([], { DATA_DIR })).err).toMatch(/^.* is in use by another process.*\n$/);
  expect((await request(`${url}/health`, 'GET')).status).toBe(200);
});

test('--lan prints a code whose key the stand-in then needs', async () => {
  const { url, printed } = await serveCommand({ HOST: '127.0.0.1' }, ['--lan']);
  await vi.waitFor(() => expect(printed.out).toMatch(/█[^]*#key=[^]*plain http/));
  const signIn = (key?: string) => request(`${url}/auth/session`, 'POST', undefined, { providerToken: 'local', key });
  const replies = await Promise.all([undefined, 'a-guess', /#key=(\w+)/.exec(printed.out)![1]].map(signIn));
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 200]);
});

test('a stop lets a request under way finish, and closes sockets', async () => {
  const server = await serveCommand();
  const ana = await signUp(server.url, 'Ana');
  const { socket } = await ana.listen();
  const headers = { authorization: `Bearer ${ana.token}`, 'content-type': 'application/json', expect: '100-continue' };
  const slow = httpRequest(`${server.url}/me`, { method: 'PATCH', headers });
  await once(slow, 'continue');
  const ended = server.stop();
  await once(socket, 'close');
  const [reply] = await once(slow.end('{"units":"m"}'), 'response');
  expect([reply.resume().statusCode, (await ended).code]).toEqual([200, 0]);
});

test('the log names routes, and holds no token, name, search or address', async () => {
  const server = await serveCommand({ LOG_LEVEL: 'debug' });
  const ana = await signUp(server.url, 'Anastasia');
  await ana.get('/users?q=Benedikt');
  await ana.send('GET', `/media/${ana.id}?signature=Benedikt`);
  await ana.send('POST', '/Benedikt');
  const lines = (await server.stop()).out.split('\n').filter((line) => line.startsWith('{'));
  expect(lines.map((line) => JSON.parse(line).req?.route)).toContain('/users');
  for (const secret of [ana.token, ana.id, 'Anastasia', 'Benedikt', 'remoteAddress'])
    expect(lines.join()).not.toContain(secret);
});
