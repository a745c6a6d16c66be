import { defineConfig } from 'vitest/config';

/** The server's tests run on PGlite, or on the PostgreSQL that TEST_DATABASE_URL names. The app's run under jest. */
export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { name: 'server', include: ['server/src/**/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 } },
    ],
  },
});
