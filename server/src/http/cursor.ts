import type { z } from 'zod';
import { Refusal } from './refusal';

/** The sort keys of a page's last row. They travel in URLs, so they must hold no name. */
export const encodeCursor = (keys: unknown): string => Buffer.from(JSON.stringify(keys)).toString('base64url');

export function decodeCursor<Keys>(schema: z.ZodType<Keys>, cursor: string): Keys {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('badRequest', 'after: must be the `next` of an earlier page');
  }
}
