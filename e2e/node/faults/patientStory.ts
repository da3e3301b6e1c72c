import { seededRandom } from '@ms-monitoring/core/random';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import type { AxiosAdapter } from 'axios';
import type { Entry } from '../../../app/src/data/storedRecord';
import { isApiError } from '../../../app/src/services/api/ApiError';
import { tokens } from '../../../server/src/db/schema';
import { plusMs } from '../../../server/src/time';
import type { StandIn } from '../../../server/test/support/standIn';
import { compare, sessionsAndReportsOnServer } from './ledger';
import { adapterTo, FaultyNetwork } from './network';
import { Phone } from './phone';

type Tally = (event: string, count?: number) => void;

const ALL_ON = { monitoring: true, sharing: true, reminders: true };
const UPLOADS = ['uploadSession', 'uploadReport'] as const;
const MINUTE_MS = 60_000;

/** Leaves out each report that was taken back and never reached the server, with its take-back. */
function withoutCancelled(saved: Entry[], onPhones: Entry[], onServer: Entry[]) {
  const arrived = new Set<unknown>(onServer.map(({ id }) => id));
  const cancelled = new Set(
    onPhones.flatMap((entry) =>
      'reportId' in entry && !arrived.has(entry.reportId) ? [entry.id, entry.reportId] : [],
    ),
  );
  return saved.filter(({ id }) => !cancelled.has(id));
}

/**
 * One patient with two phones tests and reports while everything goes wrong. What may be sent is judged from the
 * patient's actions and the traffic alone, never from the app's own state.
 */
export async function livePatientStory(server: StandIn, email: string, seed: number, tests: number, tally: Tally) {
  const random = seededRandom(seed);
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
  const forward = adapterTo(() => server.url);
  let serverShares = true;
  let everWithdrew = false;

  async function signIn() {
    server.clearFaults();
    const { token, ok } = await server.addUser(email);
    return { token, account: await ok('getAccount') };
  }

  const sides = [0, 1].map((index) => {
    const watched: AxiosAdapter = async (config) => {
      const response = await forward(config);
      if (config.url === '/consent' && response.status === 200) {
        serverShares = JSON.parse(response.data).consent.sharing;
        side.withdrawalUntold &&= serverShares;
      }
      if (response.status === 409) tally('repeatRecognised');
      return response;
    };
    const network = new FaultyNetwork(seed * 2 + index, watched, () => side.phone, tally);
    const leaving: AxiosAdapter = (config) => {
      const isUpload = config.method === 'post' && ['/sessions', '/reports'].includes(config.url);
      if (isUpload && (!mayShare(side) || side.unshared.has(JSON.parse(config.data).id))) tally('sentWithoutConsent');
      return network.adapter(config);
    };
    const phone = new Phone(leaving, signIn);
    const side = { phone, network, saved: [] as Entry[], unshared: new Set<string>(), withdrawalUntold: false };
    return side;
  });
  type Side = (typeof sides)[number];
  const mayShare = (side: Side) => serverShares && !side.withdrawalUntold;

  const saving = (make: (side: Side) => Promise<Entry>) => async (side: Side) => {
    const shared = mayShare(side);
    const entry = await make(side);
    side.saved.push(entry);
    if (!shared) side.unshared.add(entry.id);
  };
  const takeTest = saving(({ phone }) => phone.takeTest(pick(TASK_TYPES), 5 + random() * 100));
  const report = saving(({ phone, saved }) => {
    const last = saved.findLast((entry) => 'since' in entry);
    return phone.report(
      pick([{}, { kind: 'question', text: 'Why?' }, last && { kind: 'takenBack', reportId: last.id }]),
    );
  });
  const sessionCount = () => sides.flatMap(({ saved }) => saved).filter((entry) => 'taskType' in entry).length;

  async function shareAgain(side: Side, sendNotShared: boolean) {
    const before = side.unshared;
    if (sendNotShared) side.unshared = new Set();
    await side.phone.data.changeConsent(ALL_ON, { sendNotShared }).catch((error) => {
      if (isApiError(error)) side.unshared = before;
      throw error;
    });
  }

  async function toggleSharing(side: Side) {
    if (!side.phone.data.view.consent.sharing) return shareAgain(side, random() < 0.5);
    if (random() < 0.6) return;
    everWithdrew = true;
    await side.phone.data.changeConsent({ ...ALL_ON, sharing: false });
    side.withdrawalUntold = true;
    tally('withdrawal');
  }

  const expireTokens = () =>
    server.services.db.asSystem((tx) => tx.update(tokens).set({ expiresAt: plusMs(server.services.now(), -1) }));

  const events: [weight: number, name: string, act: (side: Side) => unknown][] = [
    [50, 'test', takeTest],
    [10, 'report', report],
    [10, 'wait', ({ phone }) => phone.clock.advance(pick([1, 5, 30, 60, 1440]) * MINUTE_MS)],
    [3, 'offline', ({ network }) => (network.online = false)],
    [8, 'reconnect', ({ network, phone }) => ((network.online = true), phone.data.refresh())],
    [3, 'restart', ({ phone }) => phone.kill()],
    [2, 'killedInTest', ({ phone }) => phone.data.startSession('walk', []).then(() => phone.kill())],
    [4, 'crashInWrite', ({ phone }) => (phone.storage.changesUntilCrash = 1 + Math.floor(random() * 8))],
    [2, 'expiredToken', expireTokens],
    [4, 'serverRefusal', () => server.injectFault({ route: pick(UPLOADS), status: pick([429, 500, 503]), times: 1 })],
    // A third of patients never touch consent, so all that they save must arrive with no help.
    [seed % 3 === 0 ? 0 : 6, 'consentChange', toggleSharing],
  ];
  const deck = events.flatMap((event) => Array<typeof event>(event[0]).fill(event));

  async function bringUp({ phone }: Side) {
    while (!phone.isRunning) {
      await phone.launch();
      await phone.data.sync();
    }
  }

  while (sessionCount() < tests) {
    const side = sides[random() < 0.7 ? 0 : 1];
    await bringUp(side);
    const [, name, act] = pick(deck);
    tally(name);
    server.advanceClock(1000);
    try {
      await act(side);
    } catch (error) {
      if (side.phone.isRunning && !isApiError(error)) throw error;
    }
    await side.phone.idle();
  }

  // The faults end. The timers alone must empty the queues.
  server.clearFaults();
  for (const side of sides) {
    Object.assign(side.network, { online: true, faulty: false });
    side.phone.kill();
    await bringUp(side);
    side.phone.clock.advance(60 * MINUTE_MS);
    await side.phone.idle();
  }
  const arrived = await sessionsAndReportsOnServer(await server.addUser(email));
  for (const { phone, saved } of sides) {
    const onPhone = await phone.sessionsAndReports();
    const kept = new Set(onPhone.filter(({ sharing }) => everWithdrew && sharing === 'notShared').map(({ id }) => id));
    const shareable = withoutCancelled(saved, onPhone, arrived).filter(({ id }) => !kept.has(id));
    tally('lost', compare(saved, onPhone).lost + compare(shareable, arrived).lost);
    tally('keptAsNotShared', kept.size);
  }

  // The patient then sends everything, and the server and both phones must each hold all of it, once.
  for (const side of sides) {
    server.advanceClock(1000);
    await side.phone.data.refresh();
    await shareAgain(side, true);
    await side.phone.idle();
  }
  await sides[0].phone.data.refresh();
  const saved = sides.flatMap((side) => side.saved);
  const holders = [
    sessionsAndReportsOnServer(await server.addUser(email)),
    ...sides.map(({ phone }) => phone.sessionsAndReports()),
  ];
  const [onServer, ...onPhones] = await Promise.all(holders);
  const due = withoutCancelled(saved, onPhones.flat(), onServer);
  for (const found of [onServer, ...onPhones]) {
    const { lost, twice } = compare(due, found);
    tally('lost', lost);
    tally('storedTwice', twice);
  }
  tally('sessions', sessionCount());
  tally('reports', saved.length - sessionCount());
}
