import type { AuditEntry } from '@ms-monitoring/core/api/audit';
import { desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Tx } from '../db/queries';
import { auditEntries } from '../db/schema';
import { decodeCursor, encodeCursor } from '../http/cursor';

const cursorSchema = z.object({ at: z.int().min(0).max(Date.UTC(9999, 0)), turn: z.int() });

function isOlderThan(cursor: string) {
  const { at, turn } = decodeCursor(cursorSchema, cursor);
  return sql`(${auditEntries.at}, ${auditEntries.turn}) < (${new Date(at).toISOString()}, ${turn})`;
}

/** Newest first. The database shows an administrator their own facility's entries, and anyone else none. */
export async function auditPage(tx: Tx, size: number, after?: string) {
  const rows = await tx
    .select()
    .from(auditEntries)
    .where(after ? isOlderThan(after) : undefined)
    .orderBy(desc(auditEntries.at), desc(auditEntries.turn))
    .limit(size + 1);
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    entries: rows.slice(0, size).map(({ turn, at, ...entry }): AuditEntry => ({ ...entry, at: at.toISOString() })),
    next: last ? encodeCursor({ at: last.at.getTime(), turn: last.turn }) : null,
  };
}
