import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const BUNDLE_DIR = fromRoot('dist/test');

/** Tests start the command line dozens of times, and a bundle starts several times faster than the source. */
export function setup() {
  execFileSync(process.execPath, [fromRoot('scripts/build-server.mjs'), BUNDLE_DIR], { stdio: 'inherit' });
}
