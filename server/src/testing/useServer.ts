import { afterAll, beforeAll } from 'vitest';
import { startServer, type TestServer } from './server';

/** One server for a test file. Its fields are there once the tests run. */
export function useServer(settings: Record<string, string> | (() => Record<string, string>) = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startServer(typeof settings === 'function' ? settings() : settings));
  });
  afterAll(() => server.close());
  return server;
}
