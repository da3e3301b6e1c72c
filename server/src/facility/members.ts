import { PATIENT_PAGE_SIZE } from '@ms-monitoring/core/api/clinic';
import type { ReplyOf } from '@ms-monitoring/core/api/routes';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { recordAudit } from '../audit/record';
import { facilityIdOf, type Caller } from '../auth/caller';
import type { Tx } from '../db/queries';
import { patientNames, patients, users } from '../db/schema';
import { endAccess } from '../endings/endAccess';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { Refusal } from '../http/refusal';
import { matchesSearch } from '../patients/names';
import type { Services } from '../services';

/** A count of rows, since the list is in order of name and a cursor must hold none. */
const cursorSchema = z.int32().min(0);

export async function listMembers(tx: Tx, page: { query?: string; after?: string }): Promise<ReplyOf<'listMembers'>> {
  const { id, displayName, reference, searchText } = patientNames;
  const skipped = page.after ? decodeCursor(cursorSchema, page.after) : 0;
  const rows = await tx
    .select({ id, displayName, reference })
    .from(patientNames)
    .where(matchesSearch(patientNames, page.query))
    .orderBy(searchText, id)
    .offset(skipped)
    .limit(PATIENT_PAGE_SIZE + 1);
  const next = rows.length > PATIENT_PAGE_SIZE ? encodeCursor(skipped + PATIENT_PAGE_SIZE) : null;
  return { patients: rows.slice(0, PATIENT_PAGE_SIZE), next };
}

/** Needs a system transaction. Whoever the list would not show is not found. */
export async function unlinkMember(services: Services, tx: Tx, admin: Caller, userId: string): Promise<void> {
  const facilityId = facilityIdOf(admin);
  const [member] = await tx
    .select({ id: users.id })
    .from(users)
    .innerJoin(patients, eq(patients.userId, users.id))
    .where(
      and(
        eq(users.id, userId),
        eq(users.facilityId, facilityId),
        eq(patients.facilityId, facilityId),
        eq(patients.monitoring, true),
      ),
    )
    .for('no key update', { of: users });
  if (!member) throw new Refusal('notFound');
  await recordAudit(tx, { facilityId, at: services.now(), by: admin, action: 'patientUnlinked', patientId: member.id });
  await endAccess(services, tx, { kind: 'patientUnlinked', userId: member.id, facilityId });
}
