import { PURPOSES, type ConsentChoices, type ConsentTerms } from '@ms-monitoring/core/api/account';
import type { ContextTag } from '@ms-monitoring/core/session/flags';
import type { OpenSession } from '@ms-monitoring/core/session/lifecycle';
import type { Session } from '@ms-monitoring/core/session/schema';
import { TASKS, type TaskType } from '@ms-monitoring/core/tasks';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Device } from '../../data/device';
import { Observable } from '../../data/observable';
import { patientStoreIn, type PatientStore } from '../../data/patientStore';
import type { RecordStore } from '../../data/recordStore';
import type { Entry } from '../../data/storedRecord';
import type { PatientLink } from '../auth/types';
import { ConsentKeeper } from './consent';
import { hasDetailsToSend } from './details';
import { renewRefused } from './offerAgain';
import type { SyncParts } from './parts';
import { patientViewOf, type PatientView } from './patientView';
import { createPoll } from './poll';
import { SyncLoop } from './syncLoop';
import { TrueTime } from './trueTime';

/** One signed-in patient's data on this device, and all that they can do with it. */
export class PatientData extends Observable {
  view: PatientView;
  readonly store: PatientStore;
  /** For an app that is open: fetches what has changed, if anything has. Never rejects. */
  readonly poll: () => Promise<void>;
  private readonly consent: ConsentKeeper;
  private readonly parts: SyncParts;
  private readonly loop: SyncLoop;
  private readonly stopWatching: (() => void)[] = [];

  private constructor(
    private readonly device: Device,
    private readonly link: PatientLink,
  ) {
    super();
    this.store = patientStoreIn(link.vault);
    this.consent = new ConsentKeeper(link, this.store, device.clock);
    this.parts = {
      device,
      link,
      store: this.store,
      consent: this.consent,
      time: new TrueTime(link, this.store, device.clock),
    };
    this.loop = new SyncLoop(this.parts);
    this.poll = createPoll(this.parts, this.loop);
    this.view = patientViewOf(this.parts, false);
  }

  /** Reads only what Home needs, and makes no request. */
  static async open(device: Device, link: PatientLink): Promise<PatientData> {
    const data = new PatientData(device, link);
    const { everyKind, lastCompleted, settings, withdrawn, schedule, instruments, historyKnown, clockCheck } =
      data.store;
    const values = [withdrawn, schedule, instruments, historyKnown, clockCheck];
    const [names] = await Promise.all([
      link.vault.names(),
      ...everyKind.map((records) => records.scan()),
      ...values.map((value) => value.reload()),
    ]);
    await Promise.all([settings.open(names), lastCompleted.open()]);
    // A full disk must not keep the patient from what is already stored. The next launch tidies up again.
    await data.tidyUp(names).catch(() => undefined);
    for (const source of [link, data.loop, ...everyKind, ...values]) {
      data.stopWatching.push(source.subscribe(() => data.publish()));
    }
    data.stopWatching.push(settings.subscribe(() => hasDetailsToSend(data.parts) && data.sync()));
    data.publish();
    return data;
  }

  /** Stops syncing. A test that is still ending can save its session. */
  close(): void {
    this.loop.stop();
    this.stopWatching.forEach((stop) => stop());
  }

  /** The present, corrected if this device's clock is known to be wrong. */
  readonly nowMs = (): number => this.device.clock.nowMs() + this.parts.time.offsetMs();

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

  /** Resolves once the entry is on disk. The first one saved under an id is final, and later ones are ignored. */
  readonly save = async <Item extends Entry>(records: RecordStore<Item>, item: NoInfer<Item>): Promise<void> => {
    if (item.patientId !== this.link.vault.userId) throw new Error('This entry belongs to another patient.');
    await this.store.withdrawn.reload();
    await this.keep(records, item);
    if (records.get(item.id)?.ticket) void this.loop.run({ download: false, ignoreBackOff: false });
  };

  readonly saveSession = async (session: Session): Promise<void> => {
    // The clock may have been put back during the test, and the server refuses an end before the start.
    const endsEarly = Date.parse(session.endedAt) < Date.parse(session.startedAt);
    const ended = endsEarly ? { ...session, endedAt: session.startedAt } : session;
    if (!this.store.sessions.has(session.id)) await this.save(this.store.sessions, await this.parts.time.date(ended));
    this.store.openSessions.end(session.id);
  };

  /** Sends these entries at once, also those that were kept back while sharing was off. */
  readonly sendNow = async (records: RecordStore, ids: string[]): Promise<void> => {
    await this.consent.requeue(records, 'notShared', (id) => ids.includes(id));
    await this.refresh();
  };

  /** What is switched off holds at once, even offline. Switching on needs the server, and rejects without it. */
  readonly changeConsent = async (
    choices: Partial<ConsentChoices>,
    { sendNotShared = false, acceptsNewText = false, terms = {} as ConsentTerms } = {},
  ): Promise<void> => {
    const before = this.consent.inForce();
    const mayBeOn = { ...before, sharing: before.sharing || this.view.sharingUnknown };
    const withdrawn = PURPOSES.filter((purpose) => mayBeOn[purpose] && choices[purpose] === false);
    const granted = PURPOSES.filter((purpose) => !before[purpose] && choices[purpose]);
    try {
      if (withdrawn.length > 0) await this.consent.withdraw(withdrawn);
      if (granted.length > 0 || acceptsNewText) {
        await this.loop.whileNoPassRuns(() => this.consent.grant(granted, acceptsNewText, terms));
      }
      if (sendNotShared) {
        for (const records of this.store.everyKind) await this.consent.requeue(records, 'notShared');
        await renewRefused(this.parts);
      }
    } finally {
      void this.sync();
    }
  };

  /** For launch and foreground: sends what is due, and fetches what has changed. Never rejects. */
  readonly sync = (): Promise<unknown> => this.loop.run({ download: true, ignoreBackOff: false });

  /** For reconnection and pull-to-refresh: as `sync`, without waiting for any back-off. */
  readonly refresh = (): Promise<unknown> => this.loop.run({ download: true, ignoreBackOff: true });

  private keep<Item extends Entry>(records: RecordStore<Item>, item: Item): Promise<void> {
    return records.change(() => (records.has(item.id) ? [] : [this.consent.place(records.kind, item)]));
  }

  private async tidyUp(names: readonly string[]): Promise<void> {
    const { sessions, openSessions } = this.store;
    await this.consent.takeOver();
    await this.consent.handOver();
    await this.consent.holdBack();
    for (const ending of await openSessions.abandoned(names)) {
      if (sessions.has(ending.id)) await openSessions.forget(ending.id);
      else await this.keep(sessions, await this.parts.time.date(ending));
    }
  }

  private publish(): void {
    this.view = replaceEqualDeep(this.view, patientViewOf(this.parts, this.loop.failedFirstDownloads > 0));
    void this.store.lastCompleted.save(this.view.scheduleFacts.lastCompleted);
    this.notify();
  }
}
