import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '../../node_modules/.vite',
  test: { testTimeout: 300_000, hookTimeout: 180_000, expect: { poll: { timeout: 90_000, interval: 250 } } },
});
