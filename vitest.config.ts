import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['core/test/**/*.test.ts', 'server/test/**/*.test.ts', 'e2e/node/**/*.test.ts'],
    setupFiles: ['core/test/seed.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
