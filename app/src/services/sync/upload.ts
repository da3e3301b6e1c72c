import type { Clock } from '../../data/device';
import { withoutDelivery, type LocalSession } from '../../data/localSession';
import type { PatientStore } from '../../data/patientStore';
import { failedRecord, syncedRecord, type SessionRecord } from '../../data/sessionRecord';
import { ApiError, isApiError } from '../api/ApiError';
import type { PatientLink } from '../auth/authSession';
import { afterFailure, waitLeftMs } from './backOff';
import type { ConsentKeeper } from './consent';

export interface SyncParts {
  link: PatientLink;
  store: PatientStore;
  consent: ConsentKeeper;
  clock: Clock;
}

/** Resolves to the session's new record, or rejects if it should be tried again. */
async function deliver({ api }: PatientLink, session: LocalSession): Promise<SessionRecord> {
  try {
    const { id, receivedAt } = await api('uploadSession', { body: withoutDelivery(session) });
    if (id !== session.id) throw new ApiError('unreachable');
    return syncedRecord(session, receivedAt);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    switch (error.code) {
      case 'duplicateSession':
        if (error.sessionId === session.id) return syncedRecord(session);
        throw error;
      case 'forbidden':
      case 'consentRequired':
        return failedRecord(session, 'notShared');
      case 'sessionClash':
      case 'sessionInvalid':
      case 'badRequest':
      case 'tooLarge':
        return failedRecord(session, 'refused');
      default:
        throw error;
    }
  }
}

function postpone({ store: { sessions }, clock }: SyncParts, ids: string[], wasOffline: boolean): Promise<void> {
  return sessions.change(() =>
    ids.flatMap((id) => {
      const record = sessions.get(id);
      if (!record?.ticket) return [];
      const ticket = afterFailure(record.ticket, clock.nowMs(), wasOffline);
      return JSON.stringify(ticket) === JSON.stringify(record.ticket) ? [] : [{ ...record, ticket }];
    }),
  );
}

/** Resolves to whether the server's view of consent should be checked before going on. */
async function uploadOne(parts: SyncParts, id: string): Promise<boolean> {
  const { link, store, consent } = parts;
  await store.withdrawn.reload();
  if (store.withdrawn.value.length > 0) await consent.reconcile();
  const record = store.sessions.get(id);
  if (!record?.ticket || record.ticket.spell !== consent.spell() || !link.isSignedIn()) return false;
  try {
    const outcome = await deliver(link, record.session);
    await store.sessions.change(() => [outcome]);
    return outcome.session.sharing === 'notShared';
  } catch (error) {
    if (isApiError(error, 'tooManyRequests') || !link.isSignedIn()) throw error;
    await postpone(parts, [id], false);
    return isApiError(error, 'unreachable');
  }
}

/**
 * One pass over the queue, oldest first. The server's word on consent comes before any result leaves.
 * Rejects when the server cannot be used at all.
 */
export async function uploadPending(parts: SyncParts, ignoreBackOff: boolean): Promise<void> {
  const { link, store, consent, clock } = parts;
  const waiting = store.sessions
    .on('pending')
    .filter(({ ticket }) => ticket && (ignoreBackOff || ticket.wasOffline || waitLeftMs(ticket, clock.nowMs()) === 0))
    .map(({ session }) => session)
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))
    .map(({ id }) => id);
  let handled = 0;
  try {
    await consent.reconcile();
    for (const id of waiting) {
      const checkAgain = await uploadOne(parts, id);
      handled += 1;
      if (checkAgain) await consent.reconcile();
    }
  } catch (error) {
    if (link.isSignedIn()) await postpone(parts, waiting.slice(handled), isApiError(error, 'unreachable'));
    throw error;
  }
}
