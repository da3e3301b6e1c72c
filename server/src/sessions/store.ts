import { createHash } from 'node:crypto';
import type { ErrorCode } from '@ms-monitoring/core/api/errors';
import type { Session } from '@ms-monitoring/core/session/schema';
import type { Database } from '../db/database';
import { one } from '../db/queries';
import { Refusal } from '../http/refusal';
import { printable } from './printable';

/** For one patient in a UTC day. It stops a runaway client, far above any backlog of real results. */
export const MAX_UPLOADS_A_DAY = 10_000;

const STORE_SESSION = {
  name: 'storeSession',
  text: 'select refusal, received_at as "receivedAt" from store_session($1, $2, $3, $4, $5, $6, $7, $8, $9)',
};

interface Upload {
  /** As parsed, which puts the keys in the schema's order. */
  sent: Session;
  checked: Session;
}

/** Checks token, role and consent, and stores the session. It returns once the commit is on disk. */
export async function storeSession(db: Database, { sent, checked }: Upload, tokenHash: string, now: Date) {
  const { id, patientId, taskType, startedAt } = checked;
  const sentHash = createHash('sha256').update(JSON.stringify(sent)).digest('base64url');
  const session = [
    id,
    patientId,
    taskType,
    new Date(startedAt).toISOString(),
    sentHash,
    printable(JSON.stringify(checked)),
  ];
  const { rows } = await db.direct((_tx, client) =>
    client.query<{ refusal: ErrorCode | null; receivedAt: string }>({
      ...STORE_SESSION,
      values: [tokenHash, now.toISOString(), MAX_UPLOADS_A_DAY, ...session],
    }),
  );
  const { refusal, receivedAt } = one(rows);
  if (refusal) throw new Refusal(refusal, undefined, refusal === 'duplicateSession' ? { id } : {});
  return { id, receivedAt };
}
