import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { z } from 'zod';
import { syncPath } from '../db/syncPath';
import { codeOf } from '../logging';
import { OperatorError } from '../operatorError';

const EXTENSION = '.json';
const idSchema = z.uuid();

/** On disk, whole or not at all, when it returns. */
export async function writeDurably(folder: string, name: string, text: string): Promise<void> {
  const draft = join(folder, `${randomUUID()}.draft`);
  try {
    if (await mkdir(folder, { recursive: true, mode: 0o700 })) syncPath(dirname(folder));
    await writeFile(draft, text, { flush: true });
    await rename(draft, join(folder, name));
    syncPath(folder);
  } catch (error) {
    throw new OperatorError(`RECEIPTS_DIR (${folder}) cannot be written to: ${codeOf(error)}.`, { cause: error });
  }
}

/** A folder of receipts, one small file for each id. It is outside the database, and so outside its backups. */
export function receiptFiles<Receipt>(folder: string, schema: z.ZodType<Receipt>) {
  const pathOf = (id: string) => join(folder, id + EXTENSION);
  return {
    write: (id: string, receipt: Receipt) => writeDurably(folder, id + EXTENSION, JSON.stringify(receipt)),
    remove: (id: string) => rm(pathOf(id), { force: true }),
    async read(id: string): Promise<Receipt> {
      try {
        return schema.parse(JSON.parse(await readFile(pathOf(id), 'utf8')));
      } catch {
        throw new OperatorError(`The receipt ${pathOf(id)} cannot be read. Replace it with a good copy.`);
      }
    },
    async ids(): Promise<string[]> {
      const names = existsSync(folder) ? await readdir(folder) : [];
      const stems = names.filter((name) => name.endsWith(EXTENSION)).map((name) => name.slice(0, -EXTENSION.length));
      return stems.filter((stem) => idSchema.safeParse(stem).success);
    },
  };
}
