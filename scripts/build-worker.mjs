// Adds the service worker to a finished web build: dist/web, or the folder given.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const inProject = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const sha256 = (content, encoding) => createHash('sha256').update(content).digest(encoding);
const folder = process.argv[2] ?? inProject('dist/web');

const { manifestEntries, warnings } = await getManifest({
  globDirectory: folder,
  globPatterns: ['**/*'],
  globIgnores: ['**/*.{br,gz}', 'sw.js', 'metadata.json'],
  // Files that are named by their content come from the browser's cache if the page has fetched them.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: 20_000_000,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

// During an upgrade the page could come from another build than its scripts. Then the install fails, and is retried.
const integrity = `sha256-${sha256(await readFile(join(folder, 'index.html')), 'base64')}`;
const files = manifestEntries.map((file) => (file.url === 'index.html' ? { ...file, integrity } : file));

await build({
  entryPoints: [inProject('app/worker/serviceWorker.ts')],
  outfile: join(folder, 'sw.js'),
  bundle: true,
  minify: true,
  target: 'es2020',
  define: { BUILD: JSON.stringify({ id: sha256(JSON.stringify(files), 'hex').slice(0, 16), files }) },
});
