import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';

// A database holds three near copies of its catalogue, which only a wide window can fold together.
const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 9 };

export function packFolder(folder: string, archive: string) {
  const tar = execFileSync('tar', ['-cf', '-', '-C', folder, '.'], { maxBuffer: Infinity });
  writeFileSync(archive, brotliCompressSync(tar, { params }));
}

export function unpackFolder(archive: string, folder: string) {
  execFileSync('tar', ['-xf', '-', '-C', folder], { input: brotliDecompressSync(readFileSync(archive)) });
}
