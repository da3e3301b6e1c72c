import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@ms-monitoring/core/api/fields';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { signInCodes } from '../db/schema';
import { Refusal } from '../http/refusal';
import { loggable } from '../logging';
import type { Services } from '../services';
import { MINUTE_MS, plusMs } from '../time';
import type { FastifyBaseLogger } from 'fastify';

const LIFE_MINUTES = 10;
const MAX_TRIES = 5;

export const addressHashOf = ({ keyedHash }: Services, email: string): string => keyedHash(`address ${email}`);
const codeHashOf = ({ keyedHash }: Services, email: string, code: string) => keyedHash(`code ${email} ${code}`);

/** Replaces any earlier code. It never looks at accounts, so known and unknown addresses cannot be told apart. */
export async function sendSignInCode(services: Services, email: string, log: FastifyBaseLogger): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const fresh = {
    codeHash: codeHashOf(services, email, code),
    tries: 0,
    expiresAt: plusMs(services.now(), LIFE_MINUTES * MINUTE_MS),
  };
  await services.db.direct((tx) =>
    tx
      .insert(signInCodes)
      .values({ addressHash: addressHashOf(services, email), ...fresh })
      .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh }),
  );
  try {
    await services.sendMail({
      to: email,
      subject: 'Your sign-in code',
      text: `Your sign-in code is ${code}\n\nIt works once, for ${LIFE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
      terminalLine: `Sign-in code: ${code}`,
    });
  } catch (error) {
    log.error({ fault: loggable(error) }, 'mail failed');
    throw new Refusal('unavailable', 'The e-mail could not be sent. Check the address, or try again shortly.');
  }
}

/** Counts a try, and uses the code up if it is right. The transaction must commit even when it is wrong. */
export async function redeemSignInCode(services: Services, tx: Tx, email: string, code: string): Promise<boolean> {
  const ofAddress = eq(signInCodes.addressHash, addressHashOf(services, email));
  const [stored] = await tx
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(ofAddress, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, services.now())))
    .returning();
  if (stored?.codeHash !== codeHashOf(services, email, code)) return false;
  await tx.delete(signInCodes).where(ofAddress);
  return true;
}
