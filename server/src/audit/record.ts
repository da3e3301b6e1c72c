import { sql } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { auditLog } from '../db/schema';

/** A member of staff, the patient whom the entry is about, or whoever runs the server's commands. */
export type Doer = { userId: string } | 'patient' | 'operator';

type Row = typeof auditLog.$inferInsert;
type NewEntry = Pick<Row, 'facilityId' | 'at' | 'action' | 'patientId' | 'detail' | 'role'> & { by: Doer };

/** Call it in the transaction of the deed, so that neither is stored without the other. `detail` never names a patient. */
export async function recordAudit(tx: Tx, { by, ...entry }: NewEntry): Promise<void> {
  const doer =
    typeof by === 'string'
      ? { actor: by }
      : {
          actor: 'staff' as const,
          staffId: by.userId,
          actorName: sql`(select display_name from users where id = ${by.userId})`,
        };
  await tx.insert(auditLog).values({ ...entry, ...doer });
}
