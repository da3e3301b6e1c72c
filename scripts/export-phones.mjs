// Bundles the app for iOS and Android, which catches imports that only the web accepts. It needs no platform SDK.
import { spawnSync } from 'node:child_process';

// Hermes's compiler ships for x64 only on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

const { status } = spawnSync(
  `npx expo export --platform ios --platform android --output-dir ../dist/phones ${bytecode}`,
  {
    cwd: new URL('../app', import.meta.url),
    shell: true,
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_API_URL: 'https://checks.example.org',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);
process.exit(status ?? 1);
