import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['core/test/**/*.test.ts', 'server/test/**/*.test.ts', 'e2e/node/**/*.test.ts'],
    setupFiles: ['core/test/seed.ts'],
    globalSetup: ['server/test/support/bundle.ts'],
    // Files share their worker's modules, since loading the server and its database takes longer than most tests.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
