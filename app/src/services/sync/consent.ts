import {
  CONSENT_VERSION,
  PURPOSES,
  type Account,
  type ConsentChoices,
  type ConsentTerms,
  type Purpose,
} from '@ms-monitoring/core/api/account';
import { consentCovers } from '@ms-monitoring/core/api/consentText';
import type { Clock } from '../../data/device';
import { withoutDelivery, type Sharing } from '../../data/localSession';
import type { PatientStore } from '../../data/patientStore';
import type { RecordStore } from '../../data/recordStore';
import {
  notSharedRecord,
  pendingRecord,
  type Entry,
  type RecordKind,
  type StoredRecord,
} from '../../data/storedRecord';
import type { PatientLink } from '../auth/types';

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
    private readonly clock: Clock,
  ) {}

  inForce(): ConsentChoices {
    const { consent, consentNeeded, facility } = this.link.account();
    const choices = choicesWhere((purpose) => !!consent?.[purpose] && !this.store.withdrawn.value.includes(purpose));
    const isKnown = !this.store.withdrawn.value.includes('unknown');
    return { ...choices, sharing: choices.sharing && isKnown && !consentNeeded && facility !== null };
  }

  /** Withdrawals that the server has not confirmed. */
  untold(): Purpose[] {
    return PURPOSES.filter((purpose) => this.store.withdrawn.value.includes(purpose));
  }

  /** Names the current unbroken period of sharing with one facility. Undefined if this kind may not be sent. */
  sharingPeriod({ needs }: RecordKind<Entry>): string | undefined {
    const { consent, facility, sharingSince } = this.link.account();
    const maySend = this.inForce().sharing && (!needs || consentCovers(consent, needs));
    return maySend ? `${facility?.id} ${sharingSince}` : undefined;
  }

  /** Needs no connection. */
  async withdraw(purposes: Purpose[]): Promise<void> {
    await this.store.withdrawn.update((earlier) => [...new Set([...earlier, ...purposes])]);
    await this.handOver();
    await this.holdBack();
  }

  /** Sees to it that a withdrawal is sent even if the patient is signed out first. */
  async handOver(): Promise<void> {
    const { user, withdrawalSecret: secret } = this.link.account();
    const purposes = this.untold();
    if (secret && purposes.length > 0) await this.link.withdrawals.put(user.id, { secret, purposes });
  }

  /** A withdrawal that outlasted a wipe is missing from the new store, and the outbox leaves it to this sync. */
  async takeOver(): Promise<void> {
    const purposes = await this.link.withdrawals.purposesOf(this.link.vault.userId);
    if (purposes.length > 0) await this.withdraw(purposes);
  }

  /** Before each upload, since another tab may have withdrawn a moment ago. */
  async tellWithdrawal(): Promise<void> {
    await this.store.withdrawn.reload();
    if (this.untold().length > 0) await this.reconcile();
  }

  /** Tells the server of any withdrawal, then learns what other phones and the facility have changed. */
  async reconcile(): Promise<void> {
    const { link, store } = this;
    await store.withdrawn.reload();
    const withdrawn = this.untold();
    if (withdrawn.length > 0) {
      const choices = choicesWhere((purpose) => !withdrawn.includes(purpose));
      const body = { ...choices, version: this.versionInForce(), withdrawOnly: true };
      await link.setAccount(await link.api('putConsent', { body }));
      await this.forget(choices.sharing ? withdrawn : [...withdrawn, 'unknown']);
      if (this.untold().length === 0) await link.withdrawals.remove(link.vault.userId);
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
  async grant(purposes: Purpose[], acceptsNewText: boolean, terms: ConsentTerms): Promise<void> {
    await this.reconcile();
    const current = this.inForce();
    const choices = choicesWhere((purpose) => current[purpose] || purposes.includes(purpose));
    const version = acceptsNewText ? CONSENT_VERSION : this.versionInForce();
    await this.link.setAccount(await this.link.api('putConsent', { body: { ...choices, version, ...terms } }));
    await this.forget(['unknown']);
  }

  /** Takes out of the queue whatever was queued under a consent that has ended. */
  async holdBack(): Promise<void> {
    for (const records of this.store.everyKind) {
      await records.change(() => {
        const period = this.sharingPeriod(records.kind);
        const barred = records.on('pending').filter(({ ticket }) => ticket?.sharingPeriod !== period);
        return barred.map(({ item }) => notSharedRecord(item));
      });
    }
  }

  /** An entry's record in the queue if it may be sent now, and otherwise as not shared. */
  place<Item extends Entry>(kind: RecordKind<Item>, item: Item): StoredRecord<Item> {
    const period = this.sharingPeriod(kind);
    return period ? pendingRecord(item, period, this.clock.nowMs()) : notSharedRecord(item);
  }

  async requeue(records: RecordStore, shelf: Sharing, isWanted: (id: string) => boolean = () => true): Promise<void> {
    await records.loadAll();
    await records.change(() =>
      records
        .on(shelf)
        .filter(({ item }) => isWanted(item.id))
        .map(({ item }) => this.place(records.kind, withoutDelivery(item)))
        .map(({ item, ticket }) => ({ item, ticket: ticket && { ...ticket, wasReceived: shelf === 'synced' } })),
    );
  }

  private versionInForce(): string {
    return this.link.account().consent?.version ?? CONSENT_VERSION;
  }

  private forget(settled: readonly string[]): Promise<void> {
    return this.store.withdrawn.update((current) => current.filter((one) => !settled.includes(one)));
  }
}
