import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@ms-monitoring/core/api/account';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { syntheticReport } from '@ms-monitoring/core/synthetic/reports';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import type { AxiosAdapter } from 'axios';
import { ManualClock } from '../../../app/src/__tests__/support/manualClock';
import { MemoryStorage } from '../../../app/src/__tests__/support/memoryStorage';
import { untilIdle } from '../../../app/src/__tests__/support/untilIdle';
import type { Cipher, Device } from '../../../app/src/data/device';
import { createProcessLocks } from '../../../app/src/data/processLocks';
import { generateWebKey, webCipher } from '../../../app/src/data/webCipher';
import { AuthSession } from '../../../app/src/services/auth/authSession';
import { PatientData } from '../../../app/src/services/sync/patientData';

/** Once `isAlive` is false, every method fails, as nothing from a killed process reaches the disk. */
function mortal<Target extends object>(target: Target, isAlive: () => boolean): Target {
  return new Proxy(target, {
    get:
      (methods, name) =>
      (...values: unknown[]) =>
        isAlive() ? methods[name](...values) : Promise.reject(new Error('The app has been killed.')),
  });
}

/** The app's real sign-in, store and sync code, on a simulated phone. */
export class Phone {
  readonly storage = new MemoryStorage();
  clock = new ManualClock();
  auth: AuthSession;
  data: PatientData;
  private readonly ciphers = new Map<string, Cipher>();
  private token: string | null = null;
  private process = { alive: false };

  constructor(
    private readonly adapter: AxiosAdapter,
    private readonly signIn: () => Promise<SignedIn>,
  ) {}

  get isRunning() {
    return this.process.alive && this.storage.changesUntilCrash > 0 && this.auth.state.status === 'signedIn';
  }

  kill() {
    this.process.alive = false;
    this.data?.close();
  }

  /** Starts a new process, and signs in if the phone holds no token. */
  async launch() {
    this.kill();
    this.storage.changesUntilCrash = Infinity;
    this.clock = new ManualClock(this.clock.nowMs());
    const process = (this.process = { alive: true });
    const device = this.device(() => process.alive);
    const adapter: AxiosAdapter = (config) => (process.alive ? this.adapter(config) : Promise.reject(new Error()));
    this.auth = new AuthSession(device, { baseUrl: '', clock: this.clock, adapter });
    await this.auth.start();
    if (this.auth.state.status !== 'signedIn') await this.auth.completeSignIn(await this.signIn());
    this.data = await PatientData.open(device, this.auth.patientLink());
  }

  /** Resolves, as the Result screen would show, once the session is on disk. */
  async takeTest(taskType: TaskType, score: number) {
    const { status, ...open } = await this.data.startSession(taskType, []);
    const session = syntheticSession(taskType, { ...open, score, endedAt: open.startedAt });
    await this.data.saveSession(session);
    return session;
  }

  async report(fields: Parameters<typeof syntheticReport>[0]) {
    const { store, save, nowMs } = this.data;
    const report = syntheticReport({
      patientId: store.vault.userId,
      madeAt: new Date(nowMs()).toISOString(),
      ...fields,
    });
    await save(store.reports, report);
    return report;
  }

  idle() {
    return untilIdle(this.data);
  }

  async sessions() {
    await this.data.store.sessions.loadAll();
    return this.data.store.sessions.items();
  }

  async sessionsAndReports() {
    await this.data.store.reports.loadAll();
    return [...(await this.sessions()), ...this.data.store.reports.items()];
  }

  private device(isAlive: () => boolean): Device {
    const { ciphers } = this;
    const lastingToken = {
      read: async () => this.token,
      write: async (token: string) => void (this.token = token),
      clear: async () => void (this.token = null),
    };
    return {
      storage: mortal(this.storage, isAlive),
      lastingToken: mortal(lastingToken, isAlive),
      tabToken: null,
      keyring: {
        async cipherFor(owner) {
          if (!ciphers.has(owner)) ciphers.set(owner, webCipher(await generateWebKey()));
          return ciphers.get(owner);
        },
        destroy: async (owner) => void ciphers.delete(owner),
      },
      locks: createProcessLocks(),
      clock: this.clock,
      newId: randomUUID,
      platform: 'android',
      appVersion: '1.0.0',
      model: 'Synthetic phone',
      timeZone: () => 'UTC',
    };
  }
}
