import { SIGN_IN_CODE_MINUTES } from '@ms-monitoring/core/api/fields';
import { and, desc, eq } from 'drizzle-orm';
import { isLive } from '../db/expiry';
import type { Tx } from '../db/queries';
import { signInCodes } from '../db/schema';
import type { Services } from '../services';
import { MINUTE_MS, plusMs } from '../time';
import type { Applicant } from './allowances';

const LIFE_MS = SIGN_IN_CODE_MINUTES * MINUTE_MS;
/** Mail can be slow, so a new code does not cancel the two before it. */
export const CODES_THAT_WORK = 3;

export const addressHashOf = ({ keyedHash }: Services, email: string): string => keyedHash(`address ${email}`);
const applicantHashOf = ({ keyedHash }: Services, { key }: Applicant) => keyedHash(`applicant ${key}`);
const codeHashOf = ({ keyedHash }: Services, { email, purpose = 'code' }: Applicant, code: string) =>
  keyedHash(`${purpose} ${email} ${code}`);

export async function storeSignInCode(services: Services, applicant: Applicant, code: string): Promise<void> {
  const row = {
    addressHash: addressHashOf(services, applicant.email),
    applicantHash: applicantHashOf(services, applicant),
    codeHash: codeHashOf(services, applicant, code),
    expiresAt: plusMs(services.now(), LIFE_MS),
  };
  await services.db.direct((tx) => tx.insert(signInCodes).values(row));
}

/** If the code is one of the latest, uses up every code of its address. */
export async function redeemSignInCode(
  services: Services,
  tx: Tx,
  applicant: Applicant,
  code: string,
): Promise<boolean> {
  const ofAddress = eq(signInCodes.addressHash, addressHashOf(services, applicant.email));
  const isTyped = ({ codeHash }: { codeHash: string }) => codeHash === codeHashOf(services, applicant, code);
  // Their own come first, so a stranger cannot push them out. Others count, since a phone may change networks.
  const latest = await tx
    .select()
    .from(signInCodes)
    .where(and(ofAddress, isLive(signInCodes.expiresAt, services.now(), LIFE_MS)))
    .orderBy(desc(eq(signInCodes.applicantHash, applicantHashOf(services, applicant))), desc(signInCodes.position))
    .limit(CODES_THAT_WORK);
  // Of two requests that race, only one deletes the row.
  return latest.some(isTyped) && (await tx.delete(signInCodes).where(ofAddress).returning()).some(isTyped);
}
