import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';

/** SeaweedFS's `weed` program. Without it the S3 tests are skipped. */
export const weedPath = process.env.TEST_WEED;

async function freePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** A real S3 server on loopback, with a bucket that holds one object of someone else's. */
export async function startS3() {
  const folder = mkdtempSync(join(tmpdir(), 'golf-s3-'));
  const credentials = { accessKeyId: 'golf', secretAccessKey: 'a-secret-for-tests' };
  const keys = [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }];
  const identities = [{ name: 'golf', credentials: keys, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(portFlags.length);
  const flags = [
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', `-dir=${folder}`, '-s3', `-s3.config=${folder}/s3.json`],
    ...['-master.volumeSizeLimitMB=64', '-volume.max=32', '-master.telemetry=false', '-s3.port.iceberg=0'],
    ...portFlags.map((flag, at) => `-${flag}=${ports[at]}`),
  ];
  const weed = spawn(weedPath!, ['server', ...flags], { cwd: folder, stdio: 'ignore' });
  const exited = once(weed, 'exit');
  async function stop() {
    weed.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  }

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true, maxAttempts: 1 });
  const patiently = { timeout: 90_000, interval: 500 };
  try {
    await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: 'golf' })), patiently);
    await vi.waitFor(() => client.send(new PutObjectCommand({ Bucket: 'golf', Key: 'other', Body: 'x' })), patiently);
  } catch (error) {
    await stop();
    throw error;
  } finally {
    client.destroy();
  }
  const settings = {
    S3_BUCKET: 'golf',
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  return { settings, stop };
}
