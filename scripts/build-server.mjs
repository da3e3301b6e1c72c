// Bundles the server into dist/server/cli.js, with its migrations in dist/migrations.
import { cpSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
for (const folder of ['dist/server', 'dist/migrations']) rmSync(folder, { recursive: true, force: true });

await build({
  entryPoints: ['server/src/cli.ts'],
  outdir: 'dist/server',
  bundle: true,
  // A server on PostgreSQL then never loads the embedded database.
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // PGlite loads its WebAssembly from beside its own files.
  external: ['@electric-sql/pglite', 'pg-native'],
  banner: {
    js: [
      '#!/usr/bin/env node',
      "import { createRequire as createBundleRequire } from 'node:module';",
      'const require = createBundleRequire(import.meta.url);',
    ].join('\n'),
  },
  logLevel: 'warning',
});
cpSync('server/migrations', 'dist/migrations', { recursive: true, filter: (path) => !path.endsWith('_snapshot.json') });
