import { spawn, spawnSync } from 'node:child_process';
import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { OAuth2Server } from 'oauth2-mock-server';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { freePort } from '../../../scripts/support/postgres.mjs';
import { packageFile } from '../packageFiles';
import { scratchFolder, serveCommand } from '../testing/command';
import { clusterUrl } from '../testing/database';
import { apiClient } from '../testing/golfer';
import { uploadForm } from '../testing/media/files';
import { score, startRound } from '../testing/rounds';

/** Runs the manual's own Caddyfile on loopback, under a certificate authority that only this test trusts. */
async function startCaddy(site: string, upstream: string) {
  const folder = scratchFolder();
  const recipe = /```caddyfile\n([^]*?)```/.exec(readFileSync(packageFile('docs/hosting.md'), 'utf8'))![1];
  const options = [
    'admin off',
    'local_certs',
    'skip_install_trust',
    'auto_https disable_redirects',
    'default_bind 127.0.0.1',
  ];
  const siteBlock = recipe.replace('golf.example.org', site).replace('127.0.0.1:3000', upstream);
  writeFileSync(join(folder, 'Caddyfile'), `{\n${options.join('\n')}\n}\n${siteBlock}`);
  const env = { PATH: process.env.PATH, HOME: folder, XDG_DATA_HOME: folder };
  const caddy = spawn('caddy', ['run'], { cwd: folder, env, stdio: 'ignore' });
  const exited = once(caddy, 'exit');
  onTestFinished(async () => void (caddy.kill('SIGKILL'), await exited));
  return vi.waitFor(() => readFileSync(join(folder, 'caddy/pki/authorities/local/root.crt')), 30_000);
}

test.skipIf(clusterUrl || spawnSync('caddy', ['version']).error)(
  'the hosting recipe carries sign-in, sockets and a large upload over HTTPS',
  async () => {
    const provider = new OAuth2Server();
    await provider.issuer.keys.generate('RS256');
    await provider.start(0, '127.0.0.1');
    onTestFinished(() => provider.stop());
    const PUBLIC_URL = `https://localhost:${await freePort()}`;
    const server = await serveCommand({
      PUBLIC_URL,
      TRUST_PROXY: 'loopback',
      OIDC_ISSUER: provider.issuer.url!,
      OIDC_CLIENT_ID: 'golf',
    });
    const tls = { ca: await startCaddy(PUBLIC_URL, new URL(server.url).host), family: 4 };

    async function post(path: string, content: Response, token = '') {
      const headers = { 'content-type': content.headers.get('content-type')!, authorization: `Bearer ${token}` };
      const bytes = Buffer.from(await content.arrayBuffer());
      const [reply] = await once(
        request(PUBLIC_URL + path, { ...tls, method: 'POST', headers }).end(bytes),
        'response',
      );
      return { headers: reply.headers, body: JSON.parse(await text(reply)) };
    }

    const nonce = 'known-to-this-phone-alone';
    const claims = { sub: 'ana', aud: 'golf', nonce: hash('sha256', nonce) };
    const providerToken = await provider.issuer.buildToken({
      scopesOrTransform: (_header, payload) => Object.assign(payload, claims),
    });
    const signIn = await vi.waitFor(() => post('/auth/session', Response.json({ providerToken, nonce })), 30_000);
    expect(signIn.headers['strict-transport-security']).toContain('max-age');
    const { token } = signIn.body;

    const socket = new WebSocket(`${PUBLIC_URL.replace('http', 'ws')}/realtime`, tls);
    onTestFinished(() => socket.terminate());
    const heard: string[] = [];
    socket.on('message', (data) => heard.push(JSON.parse(String(data)).type));
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'auth', token }));
    await once(socket, 'message');
    const ana = apiClient(server.url, token);
    const round = await startRound(ana, ['Ben']);
    await score(ana, round, [[4]]);
    await vi.waitFor(() => expect(heard).toContain('score.updated'), 30_000);

    const raw = { width: 2500, height: 2000, channels: 3 } as const;
    const large = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
      .png({ compressionLevel: 0 })
      .toBuffer();
    const uploaded = await post('/media', new Response(uploadForm({ roundId: round.id }, large)), token);
    expect(uploaded.body).toHaveProperty('storageKey');
  },
);
