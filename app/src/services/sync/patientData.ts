import { PURPOSES, type Account, type ConsentChoices } from '@ms-monitoring/core/api/account';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import type { ScheduleFacts } from '@ms-monitoring/core/schedule';
import type { ContextTag } from '@ms-monitoring/core/session/flags';
import { abortSession, type OpenSession } from '@ms-monitoring/core/session/lifecycle';
import type { Session } from '@ms-monitoring/core/session/schema';
import { TASKS, type TaskType } from '@ms-monitoring/core/tasks';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Device } from '../../data/device';
import { Observable } from '../../data/observable';
import { patientStoreIn, type PatientStore } from '../../data/patientStore';
import type { PatientLink } from '../auth/authSession';
import { ConsentKeeper } from './consent';
import { SyncLoop } from './syncLoop';

const UNSENT_TOO_LONG_MS = 7 * DAY_MS;

export interface PatientView {
  account: Account;
  /** As in force on this phone. */
  consent: ConsentChoices;
  /** A withdrawal holds here, but has not reached the server yet. */
  withdrawalPending: boolean;
  scheduleFacts: ScheduleFacts;
  /** The facility's licensed questionnaires. */
  instruments: Instrument[];
  /** Sessions that may be shared and are waiting to be sent. */
  unsentCount: number;
  unsentTooLong: boolean;
  notSharedCount: number;
  refusedCount: number;
  unreadableCount: number;
}

/** One signed-in patient's data on this device, and all that they can do with it. */
export class PatientData extends Observable {
  view: PatientView;
  readonly store: PatientStore;
  private readonly consent: ConsentKeeper;
  private readonly loop: SyncLoop;
  private readonly stopWatching: (() => void)[] = [];

  private constructor(
    private readonly device: Device,
    private readonly link: PatientLink,
  ) {
    super();
    this.store = patientStoreIn(link.vault);
    this.consent = new ConsentKeeper(link, this.store);
    this.loop = new SyncLoop({ link, store: this.store, consent: this.consent, clock: device.clock }, device);
    this.view = this.look();
  }

  /** Reads only what Home needs, and makes no request. */
  static async open(device: Device, link: PatientLink): Promise<PatientData> {
    const data = new PatientData(device, link);
    const { sessions, summary, settings, withdrawn, schedule, instruments } = data.store;
    const [names] = await Promise.all([sessions.scan(), withdrawn.reload(), schedule.reload(), instruments.reload()]);
    await Promise.all([settings.open(names), summary.open()]);
    // A full disk must not keep the patient from what is already stored. The next launch tidies up again.
    await data.tidyUp(names).catch(() => undefined);
    for (const source of [link, sessions, withdrawn, schedule, instruments]) {
      data.stopWatching.push(source.subscribe(() => data.publish()));
    }
    data.publish();
    return data;
  }

  /** Stops syncing. A test that is still ending can save its session. */
  close(): void {
    this.loop.stop();
    this.stopWatching.forEach((stop) => stop());
  }

  readonly startSession = async <Task extends TaskType>(
    taskType: Task,
    context: ContextTag[],
  ): Promise<OpenSession & { taskType: Task }> => {
    const { device, link, store } = this;
    await store.withdrawn.reload();
    if (!this.consent.inForce().monitoring) throw new Error('No test can start without monitoring consent.');
    const open = {
      id: device.newId(),
      patientId: link.vault.userId,
      taskType,
      status: 'inProgress' as const,
      startedAt: new Date(device.clock.nowMs()).toISOString(),
      appVersion: device.appVersion,
      methodVersion: TASKS[taskType].methodVersion,
      deviceModel: device.model,
      context,
    };
    await store.openSessions.begin(open);
    return open;
  };

  /** Resolves once the session is on disk. The first ending saved under an id is final, and later ones are ignored. */
  readonly saveSession = async (session: Session): Promise<void> => {
    if (session.patientId !== this.link.vault.userId) throw new Error('This session belongs to another patient.');
    await this.store.withdrawn.reload();
    await this.keep(session);
    this.store.openSessions.end(session.id);
    if (this.store.sessions.get(session.id)?.ticket) void this.loop.run({ download: false, ignoreBackOff: false });
  };

  /** What is switched off holds at once, even offline. Switching on needs the server, and rejects without it. */
  readonly changeConsent = async (choices: ConsentChoices, { sendNotShared = false } = {}): Promise<void> => {
    const before = this.consent.inForce();
    const withdrawn = PURPOSES.filter((purpose) => before[purpose] && !choices[purpose]);
    const granted = PURPOSES.filter((purpose) => !before[purpose] && choices[purpose]);
    try {
      if (withdrawn.length > 0) await this.consent.withdraw(withdrawn);
      if (granted.length > 0) await this.loop.between(() => this.consent.grant(granted));
      if (sendNotShared) await this.consent.requeue('notShared', this.device.clock.nowMs());
    } finally {
      void this.sync();
    }
  };

  /** For launch and foreground: sends what is due, and fetches what has changed. Never rejects. */
  readonly sync = (): Promise<void> => this.loop.run({ download: true, ignoreBackOff: false });

  /** For reconnection and pull-to-refresh: as `sync`, without waiting for any back-off. */
  readonly refresh = (): Promise<void> => this.loop.run({ download: true, ignoreBackOff: true });

  private keep(session: Session): Promise<void> {
    const { sessions } = this.store;
    // The clock may have been put back during the test, and the server refuses an end before the start.
    const endsEarly = Date.parse(session.endedAt) < Date.parse(session.startedAt);
    const ended = endsEarly ? { ...session, endedAt: session.startedAt } : session;
    return sessions.change(() =>
      sessions.has(ended.id) ? [] : [this.consent.place(ended, this.device.clock.nowMs())],
    );
  }

  private async tidyUp(names: readonly string[]): Promise<void> {
    const { sessions, openSessions } = this.store;
    await this.consent.holdBack();
    for (const open of await openSessions.abandoned(names)) {
      if (sessions.has(open.id)) await openSessions.forget(open.id);
      else await this.keep(abortSession(open, 'appClosed', open.startedAt));
    }
  }

  private look(): PatientView {
    const { sessions, summary, withdrawn, schedule, instruments } = this.store;
    const account = this.link.account();
    const nowMs = this.device.clock.nowMs();
    const pending = sessions.on('pending');
    return {
      account,
      consent: this.consent.inForce(),
      withdrawalPending: withdrawn.value.length > 0,
      scheduleFacts: {
        schedule: schedule.value,
        lastCompleted: summary.lastCompleted(nowMs),
        consentedAt: account.firstConsentAt ?? account.user.createdAt,
        timeZone: account.facility?.timezone ?? this.device.timeZone(),
      },
      instruments: instruments.value,
      unsentCount: pending.length,
      unsentTooLong: pending.some(({ ticket }) => ticket && nowMs - ticket.queuedAtMs >= UNSENT_TOO_LONG_MS),
      notSharedCount: sessions.count('notShared'),
      refusedCount: sessions.count('refused'),
      unreadableCount: sessions.unreadableCount(),
    };
  }

  private publish(): void {
    this.view = replaceEqualDeep(this.view, this.look());
    void this.store.summary.save(this.view.scheduleFacts.lastCompleted);
    this.notify();
  }
}
