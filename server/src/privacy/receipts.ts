import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { instantSchema } from '@ms-monitoring/core/session/schema';
import { z } from 'zod';
import { syncPath } from '../db/syncPath';
import { codeOf } from '../logging';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';

// A copy of each erasure's receipt, one small file each, outside the database and so outside its backups.

const receiptSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  requestedAt: instantSchema,
  tokenHashes: z.array(z.string()),
});
export type Receipt = z.infer<typeof receiptSchema>;

const EXTENSION = '.json';

export const receiptsFolder = ({ RECEIPTS_DIR, DATA_DIR }: Settings): string =>
  RECEIPTS_DIR ?? join(DATA_DIR, 'erasure-receipts');

/** On disk, whole or not at all, when it returns. */
async function writeDurably(folder: string, name: string, text: string): Promise<void> {
  const draft = join(folder, `${randomUUID()}.draft`);
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(draft, text, { flush: true });
    await rename(draft, join(folder, name));
    syncPath(folder);
  } catch (error) {
    throw new OperatorError(`RECEIPTS_DIR (${folder}) cannot be written to: ${codeOf(error)}.`, { cause: error });
  }
}

export const writeReceipt = (folder: string, receipt: Receipt): Promise<void> =>
  writeDurably(folder, receipt.userId + EXTENSION, JSON.stringify(receipt));

export async function readReceipt(folder: string, userId: string): Promise<Receipt> {
  const path = join(folder, userId + EXTENSION);
  try {
    return receiptSchema.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch {
    throw new OperatorError(`The erasure receipt ${path} cannot be read. Replace it with a good copy.`);
  }
}

export async function userIdsWithReceipt(folder: string): Promise<string[]> {
  const names = await readdir(folder);
  const stems = names.filter((name) => name.endsWith(EXTENSION)).map((name) => name.slice(0, -EXTENSION.length));
  return stems.filter((stem) => z.uuid().safeParse(stem).success);
}

/** The file that shows a folder to hold the receipts of one database, so that an empty folder cannot pass for them. */
export const markerName = (databaseMark: string): string => `${databaseMark}.database`;

export const markFolder = (folder: string, databaseMark: string): Promise<void> =>
  writeDurably(folder, markerName(databaseMark), '');
