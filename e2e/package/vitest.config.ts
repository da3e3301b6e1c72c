import { defineConfig } from 'vitest/config';

// An install from git installs every build tool and builds the web app.
const TIMEOUT_MS = 20 * 60_000;

export default defineConfig({
  cacheDir: '../../node_modules/.vite',
  test: { testTimeout: TIMEOUT_MS, hookTimeout: TIMEOUT_MS },
});
