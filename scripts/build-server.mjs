// Bundles the server into dist/server/cli.js, with its migrations in dist/migrations. An argument replaces dist.
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const [server, migrations] = ['server', 'migrations'].map((name) => join(process.argv[2] ?? 'dist', name));
for (const folder of [server, migrations]) rmSync(folder, { recursive: true, force: true });

await build({
  entryPoints: ['server/src/cli.ts'],
  outdir: server,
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
cpSync('server/migrations', migrations, { recursive: true, filter: (path) => !path.endsWith('_snapshot.json') });
