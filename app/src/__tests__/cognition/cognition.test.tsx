import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createProcessLocks } from '../../data/processLocks';
import { CognitionScreen } from '../../screens/tasks/CognitionScreen';
import { describeOnAndroid, letDialogsBlur, pressBack, setShade } from '../support/androidWindow';
import { storage } from '../support/fakeDevice';
import { launch, openPatient } from '../support/phone';
import { renderScreen, setAppState } from '../support/renderScreen';
import { pass, pressButton, stopClockInEachTest, untilText } from '../support/stillClock';

const KEYPAD = { x: 10, y: 400, width: 300, height: 210 };
const PALM = { pageX: 300, pageY: 30 };

stopClockInEachTest();
letDialogsBlur();
beforeEach(async () => {
  await setAppState('active');
  View.prototype.measure.mockImplementation((report) => report(0, 0, KEYPAD.width, KEYPAD.height, KEYPAD.x, KEYPAD.y));
});

const pointOf = (digit) => ({
  pageX: KEYPAD.x + 50 + 100 * ((digit - 1) % 3),
  pageY: KEYPAD.y + 35 + 70 * Math.floor((digit - 1) / 3),
});
const touch = (point, { target = screen.getByLabelText('Keypad'), timestamp = performance.now() } = {}) =>
  fireEvent(target, 'touchStart', { nativeEvent: { changedTouches: [{ ...point, timestamp }] } });

/** Reads the prompt and looks it up in the key, as a patient does. */
function rightDigit() {
  const name = screen.getByLabelText(/^Match: /).props['aria-label'].replace('Match: ', '');
  return Number(name) || Number(screen.getByLabelText(new RegExp(`^${name}: \\d`)).props['aria-label'].at(-1));
}
const wrongDigit = () => (rightDigit() % 9) + 1;

async function answer(count, digit = rightDigit) {
  for (let done = 0; done < count; done++) {
    await pass(500);
    touch(pointOf(digit()));
  }
}

async function openReadyStep(sessions) {
  const { savedSessions } = await renderScreen(CognitionScreen, { sessions });
  return async () => {
    await untilText('Done');
    return savedSessions('cognition').at(-1);
  };
}

async function startTest() {
  const saved = await openReadyStep([syntheticSession('cognition', { score: 10 })]);
  await pressButton('Start');
  await untilText('Get ready');
  expect(screen.queryByLabelText(/^leaf: /)).toBeNull();
  await pass(3000);
  return saved;
}

async function runOut() {
  await pass(90_000);
  await pass(1500);
}

test('practice comes first, and shows the right number after a mistake', async () => {
  await openReadyStep([]);
  await pressButton('Next');
  await pressButton('Next');
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  await pressButton('Practise first');
  const digit = rightDigit();
  await answer(1, wrongDigit);
  expect(screen.getByText(`Look: it is ${digit}`)).toBeOnTheScreen();
  await answer(9);
  expect(screen.getByText('Correct')).toBeOnTheScreen();
  await answer(1);
  await pass(1500);
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('the test and its baseline end in a saved result with its pace', async () => {
  const saved = await startTest();
  await answer(4);
  await answer(1, wrongDigit);
  await pass(30_000);
  await answer(2);
  expect(screen.queryByText('Correct')).toBeNull();
  await runOut();
  await pressButton('Start');
  await pass(3000);
  await answer(3);
  await runOut();

  expect(await saved()).toMatchObject({
    status: 'completed',
    conditions: { input: 'touch' },
    results: [{ correct: 6, errors: 1, correctPer30s: [4, 2, 0], baselineCorrect: 3, baselineMedianResponseMs: 500 }],
  });
  expect(screen.getByLabelText('30–60 s: 2')).toBeOnTheScreen();
  expect(screen.getByText('4 answers lower than last time')).toBeOnTheScreen();
});

test('a palm on the header, a bounce and a screen reader each give the true count', async () => {
  const saved = await startTest();
  const header = { target: screen.getByRole('heading', { name: 'Cognition' }) };
  touch(PALM, header);
  await pass(500);
  const key = pointOf(rightDigit());
  // Android reports a second finger to the view under the first.
  touch(key, header);
  await pass(250);
  touch(key, header);
  await pass(500);
  fireEvent(screen.getByRole('button', { name: String(rightDigit()) }), 'accessibilityAction');
  await runOut();
  await pressButton('Skip this part');
  expect((await saved()).results).toMatchObject([{ correct: 2, errors: 0 }]);
});

test('a touch made in time counts when it arrives after the deadline, and a later one does not', async () => {
  const saved = await startTest();
  await pass(89_950);
  const key = pointOf(rightDigit());
  const timestamp = performance.now();
  await pass(80);
  expect(screen.getByText('Time is up')).toBeOnTheScreen();
  touch(key, { timestamp });
  await pass(500);
  touch(pointOf(5));
  await pass(1500);
  await pressButton('Skip this part');
  expect((await saved()).results).toMatchObject([{ correct: 1, errors: 0, correctPer30s: [0, 0, 1] }]);
});

test('a touch during a 3 s stall keeps its own time, and the stall is given back', async () => {
  const saved = await startTest();
  await pass(3600);
  touch(pointOf(rightDigit()), { timestamp: performance.now() - 3000 });
  await pass(88_500);
  await answer(1);
  await runOut();
  await pressButton('Skip this part');
  expect((await saved()).results).toMatchObject([{ correct: 2, errors: 0 }]);
});

test('a stall across the deadline reopens the test for the time that was left', async () => {
  const saved = await startTest();
  await pass(88_000);
  const key = pointOf(rightDigit());
  const timestamp = performance.now();
  await pass(3000);
  expect(screen.getByText('Time is up')).toBeOnTheScreen();
  touch(key, { timestamp });
  await answer(1);
  await runOut();
  await pressButton('Skip this part');
  expect((await saved()).results).toMatchObject([{ correct: 2, errors: 0 }]);
});

test.each([
  ['leaving the app', () => setAppState('background')],
  ['skipping', () => pressButton('Skip this part')],
])('%s in the baseline keeps the score and drops the baseline', async (_, interrupt) => {
  const saved = await startTest();
  await answer(3);
  await runOut();
  await pressButton('Start');
  await pass(3000);
  await answer(2);
  await interrupt();
  const { status, results } = await saved();
  expect([status, results[0].correct, results[0].baselineCorrect]).toEqual(['completed', 3, undefined]);
  expect(screen.getByText('Not tested')).toBeOnTheScreen();
});

test('a score over 110 is invalid and offers a retry', async () => {
  const saved = await startTest();
  await answer(111);
  await runOut();
  await pressButton('Skip this part');
  expect(await saved()).toMatchObject({ status: 'invalid', reason: 'scoreTooHigh' });
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('the Stop question', () => {
  const STOPPED = { status: 'aborted', reason: 'stopped', results: [] };

  async function pauseFor(ms) {
    const saved = await startTest();
    await answer(3);
    await pressButton('Stop');
    expect(screen.queryByLabelText(/^(Match|leaf): /)).toBeNull();
    await pass(ms);
    return saved;
  }

  test('stops the clock and takes no answers, and the test then goes on, flagged', async () => {
    const saved = await pauseFor(9000);
    await pressButton('Keep going');
    await pass(250);
    touch(pointOf(5));
    await pass(2750);
    await answer(4);
    await pass(85_500);
    await answer(1);
    await runOut();
    await pressButton('Skip this part');
    expect(await saved()).toMatchObject({
      flags: ['longPause', 'paused'],
      results: [{ correct: 8, errors: 0, medianResponseMs: 500 }],
    });
  });

  test('aborts the test after 10 s of hesitation', async () => {
    const saved = await pauseFor(10_001);
    expect(await saved()).toMatchObject(STOPPED);
  });

  test('aborts the test the second time', async () => {
    const saved = await pauseFor(1000);
    await pressButton('Keep going');
    await pass(3000);
    await pressButton('Stop');
    expect(await saved()).toMatchObject(STOPPED);
  });

  test('waits without a limit or a flag before the clock has started', async () => {
    const saved = await openReadyStep([syntheticSession('cognition')]);
    await pressButton('Start');
    await pressButton('Stop');
    await pass(60_000);
    await pressButton('Keep going');
    await pass(3000);
    await answer(1);
    await runOut();
    await pressButton('Skip this part');
    expect(await saved()).toMatchObject({ flags: ['longPause'], results: [{ correct: 1 }] });
  });
});

test('a score that is called final survives the app being closed', async () => {
  await startTest();
  await answer(3);
  await runOut();
  await untilText(/already final/);

  // A new process holds none of the old one's locks.
  const relaunched = await openPatient(await launch({ locks: createProcessLocks() }));
  const { store } = relaunched;
  await store.sessions.loadAll();
  expect(store.sessions.sessionsOf('cognition').at(-1)).toMatchObject({
    status: 'completed',
    results: [{ correct: 3 }],
  });
  relaunched.close();
});

test('a score that cannot be stored is not called final', async () => {
  await startTest();
  storage.full = true;
  await runOut();
  await untilText('Your result is not saved yet');
  storage.full = false;
});

test('a failed save counts as running only until its screen is left', async () => {
  const { data } = await renderScreen(CognitionScreen, { sessions: [syntheticSession('cognition')] });
  await pressButton('Start');
  await untilText('Get ready');
  await pass(3000);
  storage.full = true;
  await runOut();
  await untilText('Your result is not saved yet');
  storage.full = false;
  expect(data.store.openSessions.anyRunning).toBe(true);
  screen.unmount();
  expect(data.store.openSessions.anyRunning).toBe(false);
});

test('a returning patient can read the whole intro, and go back to the Ready page', async () => {
  await openReadyStep([syntheticSession('cognition')]);
  await pressButton('How it works');
  expect(screen.getByText('Each symbol has a number')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

describeOnAndroid('on Android', () => {
  test('Back asks before it ends the test', async () => {
    await startTest();
    await pressBack();
    expect(screen.getByText('Stop this test?')).toBeOnTheScreen();
    await pressButton('Stop the test');
    await untilText('Home screen');
  });

  test.each([
    [20_000, 'inBackground'],
    [3000, 'timedPartInterrupted'],
  ])('%i ms under the notification shade give no score', async (ms, reason) => {
    const saved = await startTest();
    await answer(2);
    await setShade(true);
    await pass(ms);
    await setShade(false);
    expect(await saved()).toMatchObject({ reason, results: [] });
  });
});
