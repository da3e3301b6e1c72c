import { randomUUID } from 'node:crypto';
import { open, readdir, rename, rm, stat, writeFile, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { syncPath } from '../db/syncPath';
import { MINUTE_MS } from '../time';

const PRIVATE = 0o600;
const DRAFT_NAME = /.\.[\da-f-]{36}\.draft$/;
const draftOf = (path: string) => `${path}.${randomUUID()}.draft`;

/** One that is still being written is newer than this. */
const ABANDONED_AFTER_MS = 10 * MINUTE_MS;

async function removeAbandonedDrafts(folder: string): Promise<void> {
  for (const name of (await readdir(folder)).filter((found) => DRAFT_NAME.test(found))) {
    const { mtimeMs } = await stat(join(folder, name));
    if (mtimeMs < Date.now() - ABANDONED_AFTER_MS) await rm(join(folder, name));
  }
}

/**
 * Fills a file that has no name, which the system takes back however this process ends. Only when it is whole is it
 * copied to `path`, since Node cannot name it.
 */
export async function writeNameless(path: string, fill: (file: FileHandle) => Promise<void>): Promise<void> {
  await removeAbandonedDrafts(dirname(path)).catch(() => {});
  const draft = draftOf(path);
  const file = await open(draft, 'wx+', PRIVATE);
  try {
    await rm(draft);
    await fill(file);
    await writeFile(draft, file.createReadStream({ start: 0 }), { flag: 'wx', mode: PRIVATE, flush: true });
    await rename(draft, path);
    syncPath(dirname(path));
  } finally {
    await file.close();
    await rm(draft, { force: true });
  }
}
