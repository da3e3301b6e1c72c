import { openOwnOrNamedRecord } from '../clinic/openRecord';
import type { Api } from '../http/api';
import { accountAgeCheck } from './accountAge';
import { checkSession } from './check';
import { licensedInstrument } from './instrumentOf';
import { sessionPage } from './read';
import { storeSession } from './store';

export function sessionRoutes(api: Api): void {
  const { db } = api.services;
  const withinAccountAge = accountAgeCheck(db);

  api.handleInOneTrip(
    'uploadSession',
    'sessionInvalid',
    async ({ body, now, admit }) => {
      const findLicensed = async (instrumentId: string) => {
        const { userId } = await admit();
        return db.direct((tx) => licensedInstrument(tx, userId, instrumentId));
      };
      return { sent: body, checked: await withinAccountAge(await checkSession(body, now, findLicensed), now) };
    },
    (upload, tokenHash, now) => storeSession(db, upload, tokenHash, now),
  );

  api.handle('listSessions', ({ caller, data, query, now }) =>
    data.asCaller(async (tx) => sessionPage(tx, await openOwnOrNamedRecord(tx, caller, query.patientId, now), query)),
  );
}
