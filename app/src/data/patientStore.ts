import type { Details } from '@ms-monitoring/core/api/details';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { DEFAULT_SCHEDULE, type ScheduleEntry } from '@ms-monitoring/core/schedule';
import type { ClockReading } from '../services/api/serverFacts';
import { LastCompletedCache } from './lastCompletedCache';
import { OpenSessions } from './openSessions';
import { recordStoresIn } from './recordKinds';
import type { RecordStore } from './recordStore';
import { SettingStore } from './settings';
import { StoredValue } from './storedValue';
import type { Vault } from './vault';
import { withdrawalsIn } from './withdrawals';

interface ClockCheck {
  reading?: ClockReading;
  /** For each session saved since that reading, what the phone's clock showed at its end and when it was saved. */
  unsettled: Record<string, { endedMs: number; savedMs: number }>;
}

/** Everything that one patient keeps on this device. */
export const patientStoreIn = (vault: Vault) => {
  const kinds = recordStoresIn(vault);
  const everyKind: RecordStore[] = Object.values(kinds);
  return {
    vault,
    ...kinds,
    kinds,
    everyKind,
    openSessions: new OpenSessions(vault),
    lastCompleted: new LastCompletedCache(vault, kinds.sessions),
    settings: new SettingStore(vault),
    withdrawn: withdrawalsIn(vault),
    /** The height and hand that the server last had. */
    agreedDetails: new StoredValue<Details | null>(vault, 'agreedDetails', null),
    schedule: new StoredValue<ScheduleEntry[]>(vault, 'schedule', DEFAULT_SCHEDULE),
    instruments: new StoredValue<Instrument[]>(vault, 'instruments', []),
    clockCheck: new StoredValue<ClockCheck>(vault, 'clockCheck', { unsettled: {} }),
    historyKnown: new StoredValue(vault, 'historyKnown', false),
    /** The app's and server's versions when refused entries were last offered. */
    offeredUnder: new StoredValue(vault, 'offeredUnder', ''),
  };
};

export type PatientStore = ReturnType<typeof patientStoreIn>;
