import { and, eq, isNull } from 'drizzle-orm';
import { changeConsent } from '../consent/change';
import { currentConsent } from '../consent/records';
import type { Tx } from '../db/queries';
import {
  enrolmentCodes,
  facilities,
  passkeyRules,
  passkeys,
  patients,
  reminderMails,
  tokens,
  users,
} from '../db/schema';
import { unlinkPatient } from '../enrolment/unlink';
import type { Ending } from './ending';
import { moveAddress } from './moveAddress';

type EndingOf = { [Kind in Ending['kind']]: Ending & { kind: Kind } };

async function isMember(tx: Tx, { userId, facilityId }: { userId: string; facilityId: string }): Promise<boolean> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  return user?.facilityId === facilityId;
}

/** Each may meet a database of any earlier time. So it only takes away, and does nothing where nothing is left. */
const EFFECTS: { [Kind in keyof EndingOf]: (tx: Tx, ending: EndingOf[Kind], at: Date) => PromiseLike<unknown> } = {
  async consentWithdrawn(tx, { userId, choices }, at) {
    const consent = await currentConsent(tx, userId);
    if (!consent) return;
    const change = { monitoring: true, sharing: true, reminders: true, version: consent.version, withdrawOnly: true };
    for (const choice of choices) change[choice] = false;
    await changeConsent(tx, userId, change, at);
  },
  async patientUnlinked(tx, ending, at) {
    if (await isMember(tx, ending)) await unlinkPatient(tx, ending.userId, at);
  },
  async staffRemoved(tx, ending) {
    if (!(await isMember(tx, ending))) return;
    await tx.update(users).set({ facilityId: null }).where(eq(users.id, ending.userId));
    await tx.update(patients).set({ assigneeId: null }).where(eq(patients.assigneeId, ending.userId));
  },
  signedOut: (tx, { tokenHash }) => tx.delete(tokens).where(and(eq(tokens.hash, tokenHash), isNull(tokens.deletionId))),
  passkeyRemoved: (tx, { passkeyId }) => tx.delete(passkeys).where(eq(passkeys.id, passkeyId)),
  reminderMailsStopped: (tx, { userId }) =>
    tx.update(reminderMails).set({ enabled: false }).where(eq(reminderMails.patientId, userId)),
  addressChanged: moveAddress,
  async passkeysRequired(tx, { facilityId }) {
    if (!(await tx.$count(facilities, eq(facilities.id, facilityId)))) return;
    await tx.insert(passkeyRules).values({ facilityId }).onConflictDoNothing();
  },
  codeRevoked: (tx, { code }) => tx.update(enrolmentCodes).set({ revoked: true }).where(eq(enrolmentCodes.code, code)),
};

export const applyEnding = <Kind extends keyof EndingOf>(tx: Tx, ending: EndingOf[Kind] & { kind: Kind }, at: Date) =>
  EFFECTS[ending.kind as Kind](tx, ending, at);
