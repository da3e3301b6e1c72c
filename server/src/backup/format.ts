import { createReadStream } from 'node:fs';
import { writeFile, type FileHandle } from 'node:fs/promises';
import { pipeline, promises as streams } from 'node:stream';
import { createGunzip, createGzip } from 'node:zlib';
import splitLines from 'split2';
import { z } from 'zod';
import { codeOf } from '../logging';
import { OperatorError } from '../operatorError';

// A backup is gzipped lines of JSON: a header, then batches of rows, each table after those that it refers to.
// It is the same from either database. Gzip's checksum shows a file that was damaged or cut short.

export const FORMAT = 'ms-monitoring backup 1';

const headerSchema = z.object({
  format: z.literal(FORMAT),
  createdAt: z.string(),
  /** How many migrations the database had been through. */
  migrations: z.int().positive(),
  databaseMark: z.string().regex(/^[\w-]+$/),
});
export type Header = z.infer<typeof headerSchema>;

const batchSchema = z.object({ table: z.string(), rows: z.array(z.unknown()) });
type Batch = z.infer<typeof batchSchema>;
/** Each row is JSON already, on one line. */
export type BatchAsText = { table: string; rows: string[] };

export function writeBackup(file: FileHandle, header: Header, batches: AsyncIterable<BatchAsText>): Promise<void> {
  async function* lines() {
    yield `${JSON.stringify(header)}\n`;
    for await (const { table, rows } of batches) yield `{"table":${JSON.stringify(table)},"rows":[${rows.join()}]}\n`;
  }
  return streams.pipeline(lines, createGzip(), (gzipped) => writeFile(file, gzipped));
}

async function* linesOf<Line>(path: string, schema: z.ZodType<Line>, skipped: number): AsyncGenerator<Line> {
  // A failure at any stage reaches the loop below.
  const lines = pipeline(createReadStream(path), createGunzip(), splitLines(), () => {});
  try {
    let count = 0;
    for await (const line of lines) if (count++ >= skipped) yield schema.parse(JSON.parse(line));
  } catch (error) {
    const code = codeOf(error);
    const reason = code?.startsWith('E') ? `cannot be read: ${code}` : 'is damaged, or is not a backup of this program';
    throw new OperatorError(`${path} ${reason}. Nothing was restored.`);
  }
}

export async function readHeader(path: string): Promise<Header> {
  for await (const header of linesOf(path, headerSchema, 0)) return header;
  throw new OperatorError(`${path} is empty. Nothing was restored.`);
}

export const readBatches = (path: string): AsyncIterable<Batch> => linesOf(path, batchSchema, 1);
