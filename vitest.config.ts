import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** The server's tests run on PGlite, or on the PostgreSQL that TEST_DATABASE_URL names. The app's run under jest. */
export default defineConfig({
  test: {
    projects: [
      {
        resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
        test: { name: 'simulation', include: ['e2e/simulation/*.test.ts'], testTimeout: 600_000, hookTimeout: 120_000 },
      },
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { name: 'server', include: ['server/src/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 } },
    ],
  },
});
