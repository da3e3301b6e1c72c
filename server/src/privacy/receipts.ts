import { join } from 'node:path';
import { instantSchema } from '@ms-monitoring/core/session/schema';
import { z } from 'zod';
import type { Settings } from '../settings';
import { receiptFiles, writeDurably } from './receiptFiles';

const receiptSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  requestedAt: instantSchema,
  tokenHashes: z.array(z.string()),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const receiptsFolder = ({ RECEIPTS_DIR, DATA_DIR }: Settings): string =>
  RECEIPTS_DIR ?? join(DATA_DIR, 'erasure-receipts');

export const writeReceipt = (folder: string, receipt: Receipt): Promise<void> =>
  receiptFiles(folder, receiptSchema).write(receipt.userId, receipt);

export const readReceipt = (folder: string, userId: string): Promise<Receipt> =>
  receiptFiles(folder, receiptSchema).read(userId);

export const userIdsWithReceipt = (folder: string): Promise<string[]> => receiptFiles(folder, receiptSchema).ids();

/** The file that shows a folder to hold the receipts of one database, so that an empty folder cannot pass for them. */
export const markerName = (databaseMark: string): string => `${databaseMark}.database`;

export const markFolder = (folder: string, databaseMark: string): Promise<void> =>
  writeDurably(folder, markerName(databaseMark), '');
