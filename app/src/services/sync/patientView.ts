import type { Account, ConsentChoices } from '@ms-monitoring/core/api/account';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import type { ScheduleFacts } from '@ms-monitoring/core/schedule';
import type { RecordStore } from '../../data/recordStore';
import { cancelledIn } from './cancelled';
import type { SyncParts } from './parts';

const UNSENT_TOO_LONG_MS = 7 * DAY_MS;

export interface PatientView {
  account: Account;
  /** As in force on this phone. */
  consent: ConsentChoices;
  /** A withdrawal holds here, but has not reached the server yet. */
  withdrawalPending: boolean;
  /** The record of withdrawals could not be read, so nothing is sent until the patient has chosen again. */
  sharingUnknown: boolean;
  /** Until this device has fetched the schedule and history once, it cannot say what is due or that there is none. */
  history: 'loading' | 'failed' | 'known';
  /** What to add to this device's clock to get the server's time. Zero unless it is known to be wrong. */
  clockOffsetMs: number;
  scheduleFacts: ScheduleFacts;
  /** The facility's licensed questionnaires. */
  instruments: Instrument[];
  /** Entries of every kind that may be shared and are waiting to be sent. */
  unsentCount: number;
  unsentTooLong: boolean;
  /** Entries that were kept back, and that the patient can still choose to send. */
  notSharedCount: number;
  refusedCount: number;
  unreadableCount: number;
  /** Entries that the server does not have. */
  onlyHereCount: number;
}

const keptBackCount = (records: RecordStore): number =>
  records.count('notShared') -
  [...cancelledIn(records)].filter((id) => records.get(id)?.item.sharing === 'notShared').length;

export function patientViewOf({ device, link, store, consent, time }: SyncParts, downloadFailed: boolean): PatientView {
  const account = link.account();
  const nowMs = device.clock.nowMs();
  const clockOffsetMs = time.offsetMs();
  const pending = store.everyKind.flatMap((records) => records.on('pending'));
  const total = (count: (records: RecordStore) => number) => store.everyKind.reduce((sum, one) => sum + count(one), 0);
  return {
    account,
    consent: consent.inForce(),
    withdrawalPending: consent.untold().length > 0,
    sharingUnknown: store.withdrawn.value.includes('unknown'),
    history: store.historyKnown.value ? 'known' : downloadFailed ? 'failed' : 'loading',
    clockOffsetMs,
    scheduleFacts: {
      schedule: store.schedule.value,
      lastCompleted: store.lastCompleted.at(nowMs + clockOffsetMs),
      consentedAt: account.firstConsentAt ?? account.user.createdAt,
      timeZone: account.facility?.timezone ?? device.timeZone(),
    },
    instruments: store.instruments.value,
    unsentCount: pending.length,
    unsentTooLong: pending.some(({ ticket }) => ticket && nowMs - ticket.queuedAtMs >= UNSENT_TOO_LONG_MS),
    notSharedCount: total(keptBackCount),
    refusedCount: total(({ count }) => count('refused')),
    onlyHereCount: total(({ count }) => count('pending') + count('notShared') + count('refused')),
    unreadableCount: total(({ unreadableCount }) => unreadableCount()),
  };
}
