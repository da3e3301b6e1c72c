import { and, eq, notExists, or, sql, type SQL } from 'drizzle-orm';
import { lastFacilityOf } from '../audit/patients';
import type { Tx } from '../db/queries';
import { deletionRequests, patients, users } from '../db/schema';
import { OperatorError } from '../operatorError';
import { searchWords } from '../patients/names';

/** As staff would copy it from a screen: in any case, with or without its label. */
const asReference = (typed: string) => searchWords(typed).join('').toUpperCase();

async function patientsWhere(tx: Tx, matches: SQL | undefined) {
  const { id, displayName: name, authSubject: email, facilityId } = users;
  const rows = await tx
    .select({ id, name, email, facilityId, reference: patients.reference })
    .from(patients)
    .innerJoin(users, eq(id, patients.userId))
    .where(and(matches, notExists(tx.select().from(deletionRequests).where(eq(deletionRequests.userId, id)))))
    .orderBy(name, id);
  const found = [];
  for (const row of rows) found.push({ ...row, lastFacility: await lastFacilityOf(tx, row.id) });
  return found;
}

export type FoundPatient = Awaited<ReturnType<typeof patientsWhere>>[number];

export function describePatient({ name, reference, facilityId, lastFacility }: FoundPatient): string {
  const link = lastFacility?.id === facilityId ? 'at' : 'unlinked from';
  return `${name} (reference ${reference}), ${link} ${lastFacility?.name ?? 'any facility'}`;
}

/** By reference, address or id. References are short, so two patients may share one. */
export async function findPatient(tx: Tx, typed: string): Promise<FoundPatient> {
  const plain = typed.trim().toLowerCase();
  const matches = or(
    eq(patients.reference, asReference(typed)),
    eq(users.authSubject, plain),
    sql`${users.id}::text = ${plain}`,
  );
  const [patient, ...others] = await patientsWhere(tx, matches);
  if (!patient) throw new OperatorError('No patient has that reference, e-mail address or id.');
  if (others.length === 0) return patient;
  const lines = [patient, ...others].map((found) => `  ${found.id}  ${describePatient(found)}`);
  throw new OperatorError(['Several patients have that reference. Give the id instead:', ...lines].join('\n'));
}

/** The patient who was shown, if the reference that was then typed is theirs. */
export async function confirmedPatient(
  tx: Tx,
  { id, typedAgain }: { id: string; typedAgain: string },
): Promise<FoundPatient> {
  const [patient] = await patientsWhere(tx, eq(users.id, id));
  if (!patient) throw new OperatorError('This patient has just been erased.');
  if (asReference(typedAgain) !== patient.reference)
    throw new OperatorError("That is not this patient's reference. Nothing was done.");
  return patient;
}
