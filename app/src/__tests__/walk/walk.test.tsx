import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { hallTurns, withTurns } from '@ms-monitoring/core/test/walk/syntheticTurns';
import { syntheticWalk } from '@ms-monitoring/core/test/walk/syntheticWalk';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors';
import { Platform, Vibration } from 'react-native';
import { WalkTest } from '../../components/walk/WalkTest';
import { HEIGHT } from '../../config/profileSettings';
import { storage } from '../support/fakeDevice';
import { renderScreen, setAppState } from '../support/renderScreen';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const UPTIME_S = 81_234;

beforeEach(async () => {
  jest.useFakeTimers();
  await setAppState('active');
  DeviceMotion.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
});
afterEach(() => jest.useRealTimers());

async function startWalk({ moreTime = false } = {}) {
  const earlier = syntheticSession('walk', {
    score: [200],
    endedAt: new Date(Date.now() - 7 * 86_400_000).toISOString(),
  });
  const view = await renderScreen(WalkTest, { sessions: [earlier], settings: [[HEIGHT, { cm: 180 }]] });
  await press('Change these');
  const toggle = await screen.findByRole('switch', { name: 'Give me more time' });
  if (moreTime) fireEvent.press(toggle);
  await press('Start');
  await screen.findByText(moreTime ? 'Put the phone in your pocket' : 'Get ready');
  return { ...view, latest: () => view.savedSessions('walk').at(-1) };
}

/** Plays a walk a second at a time, stamped as a phone does: in seconds since it was switched on. */
async function walk(samples, seconds) {
  for (let second = 0; second < seconds; second++) {
    await wait(500);
    for (const { tMs, ax, ay, az, gx, gy, gz } of samples.filter(({ tMs }) => Math.floor(tMs / 1000) === second)) {
      const timestamp = UPTIME_S + tMs / 1000;
      if (gx !== undefined) Gyroscope.listeners.forEach((listener) => listener({ x: gx, y: gy, z: gz, timestamp }));
      Accelerometer.listeners.forEach((listener) => listener({ x: ax, y: ay, z: az, timestamp }));
    }
    await wait(500);
  }
}

test('a walk is recorded at 100 Hz with its three cues, saved, and compared with the last', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);
  const { latest } = await startWalk();
  await walk(withTurns(syntheticWalk({ seconds: 130, cadenceSpm: 90, variability: 0 }).samples, hallTurns(8)), 130);

  expect(await screen.findByText(/^(19|20|21) steps lower than last time/)).toBeTruthy();
  expect(latest()).toMatchObject({
    status: 'completed',
    conditions: { heightCm: 180 },
    results: [{ turns: 8, turnDegPerS: 60 }],
  });
  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(10);
  expect(Accelerometer.listeners.size).toBe(0);
  expect(vibrate).toHaveBeenCalledTimes(1 + 2 + 3);
});

test('a sensor that dies 8 s into the walk ends it, with the end cue', async () => {
  const { latest } = await startWalk();
  await walk(syntheticWalk({ seconds: 14 }).samples, 14);
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  await walk([], 7);
  await screen.findByRole('button', { name: 'Retry' });
  expect(latest()).toMatchObject({ status: 'invalid', reason: 'motionGap' });
  expect(vibrate).toHaveBeenCalledTimes(3);
});

test('"Hold to stop" works under 5 mm of tremor, and not on a short touch', async () => {
  await startWalk();
  const touch = (name, pageX = 100) =>
    act(() =>
      screen.getByRole('button', { name: 'Hold to stop' }).props[name]({
        persist: () => undefined,
        currentTarget: { measure: () => undefined },
        nativeEvent: { pageX, pageY: 700 },
      }),
    );
  await touch('onResponderGrant');
  await wait(800);
  await touch('onResponderRelease');
  await walk([], 2);
  expect(screen.queryByText('Stop the test')).toBeNull();

  await touch('onResponderGrant');
  for (let swing = 0; swing < 16; swing++) {
    await wait(100);
    await touch('onResponderMove', swing % 2 ? 69 : 131);
  }
  expect(screen.getByText('Stop the test')).toBeTruthy();
});

test("a screen reader's double tap can stop the walk", async () => {
  await startWalk();
  const { props } = screen.getByRole('button', { name: 'Hold to stop' });
  await act(() =>
    Platform.OS === 'ios'
      ? props.onAccessibilityTap?.()
      : props.onAccessibilityAction({ nativeEvent: { actionName: 'activate' } }),
  );
  expect(screen.getByText('Stop the test')).toBeTruthy();
});

test('"give me more time" waits before the 6-second countdown', async () => {
  await startWalk({ moreTime: true });
  await wait(15_000);
  expect(screen.getByText('Get ready')).toBeTruthy();
  await wait(5500);
  expect(screen.getByText('Get ready')).toBeTruthy();
  await wait(600);
  expect(screen.getByText('Keep walking')).toBeTruthy();
});

test('a result that cannot be saved is not shown as saved, and is kept for another try', async () => {
  const { savedSessions } = await startWalk();
  storage.full = true;
  await walk(syntheticWalk({ seconds: 130, rateHz: 50 }).samples, 130);
  expect(await screen.findByText('Your result is not saved yet')).toBeTruthy();
  storage.full = false;
  await press('Try again');
  await screen.findByText('All done');
  expect(savedSessions('walk')).toHaveLength(2);
});

test('a phone that sleeps through the walk aborts it, though its monotonic clock stood still', async () => {
  const { latest } = await startWalk();
  await setAppState('background');
  jest.setSystemTime(Date.now() + 60_000);
  await setAppState('active');
  await screen.findByRole('button', { name: 'Retry' });
  expect(latest()).toMatchObject({ status: 'aborted', reason: 'inBackground' });
});

test("denied motion blocks the walk and links to the phone's settings", async () => {
  DeviceMotion.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  await renderScreen(WalkTest);
  await screen.findByText('Motion access needed');
  expect(screen.getByRole('button', { name: 'Yes, it is safe' })).toBeDisabled();
  fireEvent.press(screen.getByRole('link', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
});
