import { join } from 'node:path';
import { z } from 'zod';
import { receiptFiles } from '../privacy/receiptFiles';
import { receiptsFolder } from '../privacy/receipts';
import type { Settings } from '../settings';
import { endingSchema } from './ending';

const receiptSchema = z.object({ id: z.uuid(), at: z.coerce.date(), ending: endingSchema });
export type EndingReceipt = z.infer<typeof receiptSchema>;

export const endingReceipts = (settings: Settings) =>
  receiptFiles(join(receiptsFolder(settings), 'endings'), receiptSchema);
