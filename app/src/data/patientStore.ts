import type { Purpose } from '@ms-monitoring/core/api/account';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { DEFAULT_SCHEDULE, type ScheduleEntry } from '@ms-monitoring/core/schedule';
import { DueSummary } from './dueSummary';
import { OpenSessions } from './openSessions';
import { SessionStore } from './sessionStore';
import { SettingStore } from './settings';
import { StoredValue } from './storedValue';
import type { Vault } from './vault';

interface DownloadMark {
  cursor?: string;
  /** Unreadable records that a full download has already failed to bring back. */
  unreadableCount: number;
}

/** Everything that one patient keeps on this device. */
export const patientStoreIn = (vault: Vault) => {
  const sessions = new SessionStore(vault);
  return {
    vault,
    sessions,
    openSessions: new OpenSessions(vault),
    summary: new DueSummary(vault, sessions),
    settings: new SettingStore(vault),
    /** Consent withdrawn on this phone that the server has not confirmed yet. */
    withdrawn: new StoredValue<Purpose[]>(vault, 'withdrawn', []),
    schedule: new StoredValue<ScheduleEntry[]>(vault, 'schedule', DEFAULT_SCHEDULE),
    instruments: new StoredValue<Instrument[]>(vault, 'instruments', []),
    downloaded: new StoredValue<DownloadMark>(vault, 'downloaded', { unreadableCount: 0 }),
  };
};

export type PatientStore = ReturnType<typeof patientStoreIn>;
