import {
  CONSENT_VERSION,
  PURPOSES,
  type Account,
  type ConsentChoices,
  type Purpose,
} from '@ms-monitoring/core/api/account';
import type { Session } from '@ms-monitoring/core/session/schema';
import { withoutDelivery, type Sharing } from '../../data/localSession';
import type { PatientStore } from '../../data/patientStore';
import { notSharedRecord, pendingRecord, type SessionRecord } from '../../data/sessionRecord';
import type { PatientLink } from '../auth/authSession';

const choicesWhere = (isOn: (purpose: Purpose) => boolean): ConsentChoices => ({
  monitoring: isOn('monitoring'),
  sharing: isOn('monitoring') && isOn('sharing'),
  reminders: isOn('monitoring') && isOn('reminders'),
});

/** A server that was restored from a backup answers with an older record than the one that this phone has seen. */
function forgottenWithdrawals({ consent: seen }: Account, { consent: answered }: Account): Purpose[] {
  if (!seen || !answered || Date.parse(answered.givenAt) >= Date.parse(seen.givenAt)) return [];
  return PURPOSES.filter((purpose) => answered[purpose] && !seen[purpose]);
}

/** Consent as it holds on this phone: what the server last said, less what has been withdrawn here since. */
export class ConsentKeeper {
  constructor(
    private readonly link: PatientLink,
    private readonly store: PatientStore,
  ) {}

  inForce(): ConsentChoices {
    const { consent, consentNeeded, facility } = this.link.account();
    const choices = choicesWhere((purpose) => !!consent?.[purpose] && !this.store.withdrawn.value.includes(purpose));
    return { ...choices, sharing: choices.sharing && !consentNeeded && facility !== null };
  }

  /** Names the current unbroken spell of sharing with one facility, so that a phone can tell if it missed a break. */
  spell(): string | undefined {
    const { facility, sharingSince } = this.link.account();
    return this.inForce().sharing ? `${facility?.id} ${sharingSince}` : undefined;
  }

  private versionInForce(): string {
    return this.link.account().consent?.version ?? CONSENT_VERSION;
  }

  /** Needs no connection. */
  async withdraw(purposes: Purpose[]): Promise<void> {
    await this.store.withdrawn.update((earlier) => [...new Set([...earlier, ...purposes])]);
    await this.holdBack();
  }

  /** Tells the server of any withdrawal, then learns what other phones and the facility have changed. */
  async reconcile(): Promise<void> {
    const { link, store } = this;
    await store.withdrawn.reload();
    const withdrawn = store.withdrawn.value;
    if (withdrawn.length > 0) {
      const choices = choicesWhere((purpose) => !withdrawn.includes(purpose));
      const body = { ...choices, version: this.versionInForce(), withdrawOnly: true };
      await link.setAccount(await link.api('putConsent', { body }));
      await store.withdrawn.update((current) => current.filter((purpose) => !withdrawn.includes(purpose)));
    } else {
      const before = link.account();
      const account = await link.api('getAccount');
      // A screen that changed the account meanwhile may hold the newer one.
      if (link.account() !== before) return this.reconcile();
      const forgotten = forgottenWithdrawals(before, account);
      if (forgotten.length > 0) return this.withdraw(forgotten).then(() => this.reconcile());
      await link.setAccount(account);
    }
    await this.holdBack();
  }

  /** Starts from the server's current record, so that it switches on only what was asked for. */
  async grant(purposes: Purpose[]): Promise<void> {
    await this.reconcile();
    const current = this.inForce();
    const choices = choicesWhere((purpose) => current[purpose] || purposes.includes(purpose));
    await this.link.setAccount(
      await this.link.api('putConsent', { body: { ...choices, version: this.versionInForce() } }),
    );
  }

  /** Takes out of the queue whatever was queued under a consent that has ended. */
  holdBack(): Promise<void> {
    return this.store.sessions.change(() => {
      const spell = this.spell();
      const barred = this.store.sessions.on('pending').filter(({ ticket }) => ticket?.spell !== spell);
      return barred.map(({ session }) => notSharedRecord(session));
    });
  }

  /** A session's record in the queue if it may be sent now, and otherwise as not shared. */
  place(session: Session, nowMs: number): SessionRecord {
    const spell = this.spell();
    return spell ? pendingRecord(session, spell, nowMs) : notSharedRecord(session);
  }

  async requeue(shelf: Sharing, nowMs: number, isWanted: (id: string) => boolean = () => true): Promise<void> {
    const { sessions } = this.store;
    await sessions.loadAll();
    await sessions.change(() =>
      sessions
        .on(shelf)
        .filter(({ session }) => isWanted(session.id))
        .map(({ session }) => this.place(withoutDelivery(session), nowMs)),
    );
  }
}
