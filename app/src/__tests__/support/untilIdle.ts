import type { PatientData } from '../../services/sync/patientData';

/** Resolves when the passes that have been asked for are over, without asking for one. */
export async function untilIdle({ store: { vault } }: PatientData) {
  do {
    await vault.exclusive('sync', async () => {});
    await vault.exclusive('lastCompleted', async () => {});
    await new Promise((resolve) => setImmediate(resolve));
  } while (await vault.isHeld('sync'));
}
