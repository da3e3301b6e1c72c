import { execFileSync, execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { minify } from 'terser';

// These copies stand beside each file, so that the server compresses nothing while it runs.
const COMPRESSORS = {
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

const MINIFYING = { ecma: 2020, compress: { passes: 2 } };

async function shrink(path) {
  // Metro minifies module by module. Whole scripts get the same short names throughout, which compress better.
  if (path.endsWith('.js')) await writeFile(path, (await minify(await readFile(path, 'utf8'), MINIFYING)).code);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${path}.${extension}`, await compress(await readFile(path)));
  }
}

execSync('npx expo export --platform web --no-minify --output-dir ../dist/web', {
  cwd: new URL('../app', import.meta.url),
  stdio: 'inherit',
});

const folder = fileURLToPath(new URL('../dist/web', import.meta.url));
const files = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|css|html|svg|ttf|wav)$/.test(name));
await Promise.all(files.map((name) => shrink(join(folder, name))));

execFileSync(process.execPath, [fileURLToPath(new URL('build-worker.mjs', import.meta.url))], { stdio: 'inherit' });
