import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { accountOf } from './fakeServer';
import { ManualClock } from './manualClock';
import { launch, openPatient, signInOnPhone } from './phone';
import { untilIdle } from './untilIdle';

async function running(auth, overrides) {
  const data = await openPatient(auth);
  const { clock } = overrides;
  const idle = () => untilIdle(data);
  async function finish({ status, ...open }, details = {}) {
    const session = syntheticSession(open.taskType, { ...open, endedAt: open.startedAt, ...details });
    await data.saveSession(session);
    return session;
  }
  return {
    auth,
    data,
    clock,
    idle,
    finish,
    async takeTest(taskType = 'cognition', details = {}) {
      const session = await finish(await data.startSession(taskType, []), details);
      await idle();
      return session;
    },
    async wait(ms: number) {
      clock.advance(ms);
      await idle();
    },
    async stored(taskType = 'cognition') {
      await data.store.sessions.loadAll();
      return data.store.sessions.sessionsOf(taskType);
    },
    /** A new process on the same phone, with nothing carried over in memory. */
    async restart(afterMs = 0) {
      data.close();
      const next = { ...overrides, clock: new ManualClock(clock.nowMs() + afterMs) };
      return running(await launch(next), next);
    },
    /** A second tab shares the storage and the locks. */
    async secondTab() {
      const shared = { ...overrides, locks: auth.device.locks };
      return running(await launch(shared), shared);
    },
  };
}

/** A signed-in patient's store and sync, with no React, on a manual clock. */
export async function runApp(account = accountOf(), device = {}) {
  const overrides = { clock: new ManualClock(), ...device };
  return running(await signInOnPhone(account, overrides), overrides);
}
