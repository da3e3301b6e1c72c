import { IdleWatch } from '../../services/auth/idleWatch';
import { ManualClock } from '../support/manualClock';
import { MemoryStorage } from '../support/memoryStorage';

const MINUTE = 60_000;
const settle = () => new Promise((resolve) => setImmediate(resolve));

function newDevice() {
  const [timers, storage] = [new ManualClock(), new MemoryStorage()];
  let unseenMs = 0;
  const clock = { after: timers.after, nowMs: () => timers.nowMs() + unseenMs };
  return {
    storage,
    /** Moves the wall clock while timers stand still. */
    sleep: (minutes: number) => void (unseenMs += minutes * MINUTE),
    async wait(minutes: number) {
      timers.advance(minutes * MINUTE);
      await settle();
    },
    async open(signInId = 'one') {
      const watch = new IdleWatch({ clock, storage }, signInId);
      const shown: string[] = [];
      watch.subscribe(() => shown.push(watch.state));
      const close = watch.start();
      await settle();
      return { watch, shown, close };
    },
  };
}

test('it warns after 14 idle minutes and locks after 15, and only an answer ends the warning', async () => {
  const { open, wait } = newDevice();
  const { watch, shown } = await open();
  await wait(13.9);
  watch.noteActivity();
  await wait(13.9);
  expect(shown).toEqual(['active']);
  await wait(0.1);
  watch.stay();
  await wait(14.9);
  watch.noteActivity();
  expect(shown).toEqual(['active', 'warning', 'active', 'warning']);
  await wait(0.1);
  watch.stay();
  expect(watch.state).toBe('locked');
});

test.each([15, -2])('after the clock has moved %i minutes unseen, the first key hides the screens', async (minutes) => {
  const { open, sleep } = newDevice();
  const { watch } = await open();
  sleep(minutes);
  watch.noteActivity();
  expect(watch.state).toBe('checking');
  await settle();
  expect(watch.state).toBe('locked');
});

test('a reload is no activity, and after the time is up it shows nothing', async () => {
  const { open, wait, storage } = newDevice();
  (await open()).close();
  await wait(10);
  (await open()).close();
  await wait(5);
  expect((await open()).shown).toEqual(['locked']);

  await wait(24 * 60);
  expect((await open('next')).shown).toEqual(['active']);
  expect(await storage.getAllKeys()).toEqual(['ms/active/next']);
});

test('work in one tab keeps its copy open, but no other sign-in', async () => {
  const { open, wait } = newDevice();
  const [tab, copy, other] = [await open(), await open(), await open('other')];
  await wait(10);
  tab.watch.noteActivity();
  await settle();
  await wait(10);
  expect([copy.watch.state, other.watch.state]).toEqual(['active', 'locked']);
});
