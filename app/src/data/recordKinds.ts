import type { ReceivedEvent } from '@ms-monitoring/core/reports/event';
import type { Report } from '@ms-monitoring/core/reports/report';
import { RecordStore } from './recordStore';
import { SessionStore } from './sessionStore';
import type { Vault } from './vault';

/** Each kind listed here is stored encrypted, held back without consent, sent once, downloaded and exported. */
export const recordStoresIn = (vault: Vault) => ({
  sessions: new SessionStore(vault, {
    folder: '',
    datedAt: ({ startedAt }) => startedAt,
    send: (api, body) => api('uploadSession', { body }),
    fetch: (api, after) => api('listSessions', { query: { after } }).then((page) => ({ page, items: page.sessions })),
  }),
  reports: new RecordStore<Report>(vault, {
    folder: 'reports/',
    needs: 'reports',
    datedAt: ({ madeAt }) => madeAt,
    takesBack: (report) => (report.kind === 'takenBack' ? report.reportId : undefined),
    send: (api, body) => api('uploadReport', { body }),
    fetch: (api, after) => api('listReports', { query: { after } }).then((page) => ({ page, items: page.reports })),
  }),
  events: new RecordStore<ReceivedEvent>(vault, {
    folder: 'events/',
    datedAt: ({ receivedAt }) => receivedAt,
    fetch: (api, after) => api('listEvents', { query: { after } }).then((page) => ({ page, items: page.events })),
  }),
});
