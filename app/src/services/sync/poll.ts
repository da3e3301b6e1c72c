import type { SyncParts } from './parts';
import type { SyncLoop } from './syncLoop';

/** Makes the check that an open app repeats: one small request, and a full pass only if there is a reason. */
export function createPoll({ link, store, time }: SyncParts, loop: SyncLoop): () => Promise<void> {
  let caughtUpWith: string | undefined;

  return async () => {
    // A running test has the processor to itself.
    if (store.openSessions.anyRunning || !link.isSignedIn()) return;
    const reply = await link.api('getFingerprint').catch(() => undefined);
    if (reply?.fingerprint === caughtUpWith && !time.isOutdated()) return;
    // So the first reply after an outage starts a pass too.
    caughtUpWith = undefined;
    if (reply && (await loop.run({ download: true, ignoreBackOff: false }))) caughtUpWith = reply.fingerprint;
  };
}
