import { BUILT_IN_INSTRUMENTS } from '@ms-monitoring/core/questionnaire/builtIn';
import { licensedFile } from '@ms-monitoring/core/test/questionnaire/licensedFile';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { fireEvent, screen } from '@testing-library/react-native';
import { Questionnaire } from '../../components/questionnaire/Questionnaire';
import { storage } from '../support/fakeDevice';
import { accountOf } from '../support/fakeServer';
import { renderScreen, setAppState } from '../support/renderScreen';
import { pressButton, stopClockInEachTest, until, untilText } from '../support/stillClock';

const FatigueScreen = () => <Questionnaire taskType="fatigueQ" />;
const MoodScreen = () => <Questionnaire taskType="moodQ" />;

const HOUR_MS = 3_600_000;
const OWN_NOTE = "These questions are this app's own, and are not validated.";

stopClockInEachTest();
beforeEach(() => setAppState('active'));

async function start() {
  await pressButton('Start');
  await untilText(/: \d+ of \d+$/);
}

async function begin(Screen, seed = {}) {
  const view = await renderScreen(Screen, seed);
  if (!seed.sessions) await pressButton('Next');
  await start();
  return { ...view, draft: (kind) => view.data.store.settings.all()[`${kind}Draft`] };
}

/** Chooses the option in each position and moves on. Null skips an item. */
async function fill(positions) {
  for (const position of positions) {
    if (position !== null) fireEvent.press(screen.getAllByRole('radio')[position]);
    if (screen.queryByText('Next')) await pressButton('Next');
  }
}

async function submit() {
  await pressButton('Submit');
  await untilText('All done');
}

test('check 6: with fatigue item 10 blank, Submit is disabled until the gap is filled', async () => {
  const { savedSessions, draft } = await begin(FatigueScreen);
  expect(screen.getByText(OWN_NOTE)).toBeOnTheScreen();
  await fill([...Array(9).fill(2), null, ...Array(11).fill(2)]);
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();

  await pressButton('Question 10');
  await fill([0]);
  await submit();
  expect(savedSessions('fatigueQ')).toMatchObject([
    { status: 'completed', conditions: { validated: false }, results: [{ total: 40, subA: null, subB: null }] },
  ]);
  expect(screen.getByText(OWN_NOTE)).toBeOnTheScreen();
  await until(() => draft('fatigue') === null);
});

test('Back shows the earlier answer, which can be changed', async () => {
  const { draft } = await begin(FatigueScreen);
  await fill([4]);
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: /Every day/ })).toBeChecked();
  await fill([0, 1]);
  await until(() => draft('fatigue')?.answers[1] === 1);
  expect(draft('fatigue').answers.slice(0, 3)).toEqual([0, 1, null]);
});

describe('an interrupted questionnaire', () => {
  async function returnAfter(awayMs) {
    const view = await begin(MoodScreen);
    await fill([1, 2, 3]);
    await until(() => view.draft('mood')?.answers[2] === 3);
    await setAppState('background');
    jest.setSystemTime(Date.now() + awayMs);
    await setAppState('active');
    await pressButton(awayMs < 24 * HOUR_MS ? 'Carry on now' : 'Retry');
    return view;
  }

  test('carries on within 24 hours', async () => {
    const { savedSessions } = await returnAfter(23.9 * HOUR_MS);
    expect(screen.getByText(/answered 3 of 14/)).toBeOnTheScreen();
    await start();
    await fill(Array(11).fill(0));
    await submit();
    expect(savedSessions('moodQ')).toMatchObject([{ status: 'aborted' }, { results: [{ subA: 6, subB: 0 }] }]);
  });

  test('starts afresh after 24 hours, and its draft is erased', async () => {
    const { draft } = await returnAfter(24 * HOUR_MS);
    await until(() => draft('mood') === null);
    await start();
    expect(screen.getByText('Mood: 1 of 14')).toBeOnTheScreen();
  });

  test('can be cleared by the patient', async () => {
    const { draft } = await returnAfter(HOUR_MS);
    await pressButton('Clear my answers');
    await pressButton('Clear them');
    await until(() => draft('mood') === null);
    await start();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});

test('a draft that cannot be stored is reported, and the answer stays', async () => {
  await begin(MoodScreen);
  storage.full = true;
  fireEvent.press(screen.getAllByRole('radio')[1]);
  await untilText(/could not keep a draft/);
  expect(screen.getAllByRole('radio')[1]).toBeChecked();
  storage.full = false;
});

test("a facility's instrument is scored by its own options, and not compared with the built-in one", async () => {
  const seed = { instruments: [licensedFile('mood')], sessions: [syntheticSession('moodQ')] };
  const { savedSessions } = await begin(MoodScreen, seed);
  expect(screen.getByText('Synthetic statement 1')).toBeOnTheScreen();
  await fill(Array(14).fill(0));
  await submit();
  expect(savedSessions('moodQ')[1]).toMatchObject({
    conditions: { instrumentId: 'synthetic-mood@2.0', validated: true },
    results: [{ subA: 0, subB: 21 }],
  });
  expect(screen.getByText(/Synthetic rights holder/)).toBeOnTheScreen();
  expect(screen.queryByText(/last time|not validated/)).toBeNull();
});

describe('after the mood questionnaire', () => {
  async function scoring(subscale, subtotal, seed = {}) {
    await begin(MoodScreen, seed);
    let left = subtotal;
    await fill(
      BUILT_IN_INSTRUMENTS.mood.items.map((item) => {
        const score = item.subscale === subscale ? Math.min(3, left) : 0;
        left -= score;
        return score;
      }),
    );
    await submit();
    expect(screen.getByText(/Nobody watches your results live/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Where to get help' })).toBeOnTheScreen();
    expect(screen.queryByText(/depress|anxi/i)).toBeNull();
  }

  test('a subtotal of 10 links to help and no more', async () => {
    await scoring('subA', 10);
    expect(screen.queryByText(/things have been hard/)).toBeNull();
  });

  test.each(['subA', 'subB'])("11 in %s shows the facility's numbers", async (subscale) => {
    await scoring(subscale, 11);
    expect(screen.getByText('Care team: 020 7946 0000')).toBeOnTheScreen();
    expect(screen.getByText('Emergency: 999')).toBeOnTheScreen();
    expect(screen.getByText(/marked for your care team/)).toBeOnTheScreen();
  });

  test('11 without a facility still gives a number to call', async () => {
    const linked = accountOf({ consent: { sharing: false } });
    await scoring('subA', 11, { account: { ...linked, facility: null, user: { ...linked.user, facilityId: null } } });
    expect(screen.getByRole('link', { name: /Emergency: 112/ })).toBeOnTheScreen();
    expect(screen.getByText(/not linked to a care team/)).toBeOnTheScreen();
  });

  test('11 with sharing off says that the team will not see it', async () => {
    await scoring('subB', 11, { consent: { sharing: false } });
    expect(screen.getByText(/your care team will not see this/)).toBeOnTheScreen();
    expect(screen.queryByText(/marked for your care team/)).toBeNull();
  });
});
