// Writes Brotli and gzip copies beside the web build's files, so that the server compresses nothing while it runs.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSORS = {
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

const folder = fileURLToPath(new URL('../dist/web', import.meta.url));
const files = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|css|html|svg|ttf|wav)$/.test(name));

await Promise.all(
  files.flatMap((name) =>
    Object.entries(COMPRESSORS).map(async ([extension, compress]) => {
      const path = join(folder, name);
      await writeFile(`${path}.${extension}`, await compress(await readFile(path)));
    }),
  ),
);
