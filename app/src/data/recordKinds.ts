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
});
