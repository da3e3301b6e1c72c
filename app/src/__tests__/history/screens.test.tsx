import { syntheticHistory } from '@ms-monitoring/core/synthetic/history';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { CheckAgainCard } from '../../components/home/CheckAgainCard';
import { ResultPage } from '../../components/task/ResultPage';
import { SCORES_COVERED } from '../../config/profileSettings';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { renderScreen } from '../support/renderScreen';
import { stopClockInEachTest } from '../support/stillClock';
import { dashboardLines, every, REASSURING, takenDaysAgo, times } from './histories';

stopClockInEachTest();

const wordsOf = (node) => (typeof node === 'string' ? [node] : node.children.flatMap(wordsOf));
// A chart's key names its marks, and says nothing of the person.
const textOf = (node) =>
  wordsOf(node)
    .filter((text) => text !== 'Learning the test')
    .join('\n');
const shown = (testID) => textOf(screen.getByTestId(testID));

async function openAll(sessions, seed = {}) {
  const Screens = () => (
    <>
      <View testID="home">
        <CheckAgainCard now={new Date()} />
      </View>
      <View testID="result">
        <ResultPage session={sessions.at(-1)} onDone={jest.fn()} />
      </View>
      <View testID="history">
        <HistoryScreen />
      </View>
    </>
  );
  await renderScreen(Screens, { sessions, ...seed });
}

/** What each screen says of a history, just after its last result. */
async function told(sessions) {
  await openAll(sessions);
  const [home, result, overview] = ['home', 'result', 'history'].map(shown);
  fireEvent.press(screen.getByTestId(`overview-${sessions[0].taskType}`));
  const history = shown('history');
  fireEvent.press(screen.getByLabelText('Open the visit summary'));
  const summary = screen.queryAllByTestId('summary-entry').map(textOf).join('\n');
  return { home, result, overview, history, summary, dashboard: dashboardLines(sessions).join('\n') };
}

const leftEye = (letters, more) => ({ score: [51, 45, 22, 51, letters, 22], ...more });
const withStick = { score: 110, conditions: { aid: 'oneStick' } };
const rightHandOnly = { score: [24], results: [{}], flags: ['handSkipped'] };
const slowDecline = syntheticHistory('slowDecline', { now: '2026-03-02T10:00:00Z' })
  .filter(({ taskType }) => taskType === 'walk')
  .map((session) => ({ ...session, receivedAt: session.endedAt }));

test.each([
  [
    '45, 46, then 6 letters',
    every(
      28,
      'vision',
      [45, 46, 6].map((letters) => leftEye(letters)),
    ),
    /Left eye at 2.5% contrast down 87% since 2 Mar/,
  ],
  ['210, 210, then 90 steps', every(7, 'walk', [210, 210, 90]), /Walking down 57% since 2 Mar/],
  ['a fall while learning', every(7, 'cognition', [52, 55, 20, 21]), /Cognition down 6\d% since 23 Feb/],
  [
    'half the pinches',
    every(7, 'dexterity', [...times(10, [24, 20]), ...times(10, [12, 20])]),
    /Right hand down 5\d% since 29 Dec/,
  ],
  [
    'no pinches',
    every(7, 'dexterity', [...times(10, [20, 24]), ...times(6, [20, 0])]),
    /Left hand down 100% since 26 Jan/,
  ],
  ['rising fatigue', every(28, 'fatigueQ', [25, 25, 32, 39, 46, 53, 60]), /Fatigue up [23]\d points since .*/],
  [
    'a hand now skipped',
    every(7, 'dexterity', [...times(8, [24, 20]), ...times(3, rightHandOnly)]),
    /Left hand not tested 3 times in a row from 16 Feb/,
  ],
  [
    'half the steps, with a stick',
    every(7, 'walk', [...times(44, 210), ...times(8, withStick)]),
    /Walking down 48% since 12 Jan/,
  ],
  [
    'an eye lost with a new phone',
    every(28, 'vision', [...times(5, leftEye(45)), leftEye(6, { deviceModel: 'Another' })]),
    /Left eye at 2.5% contrast down 87% since 2 Mar/,
  ],
  ["the demo's slow decline", slowDecline, /Walking down [23]\d% since .*/],
  [
    '45 letters, and 6 later that day',
    [...every(28, 'vision', times(5, leftEye(45)), 0.2), takenDaysAgo(0, 'vision', leftEye(6))],
    /Left eye at 2.5% contrast down 87% since 2 Mar/,
  ],
  [
    'a loss that deepens',
    every(7, 'cognition', [...times(12, 55), 46, 44, 41, ...times(7, 38)]),
    /Cognition down 3[12]% since 29 Dec/,
  ],
  [
    'a loss from before the period',
    every(7, 'cognition', [...times(12, 55), ...times(36, 41)]),
    /Cognition down 2[5-7]% since 30 Jun/,
  ],
])('%s: the same size and date on every screen, advice, and no reassurance', async (_, sessions, loss) => {
  const { home, ...screens } = await told(sessions);
  expect(screens.result).toMatch(loss);
  for (const [name, text] of Object.entries(screens)) {
    expect(`${name}: ${text}`).toContain(screens.result.match(loss)[0]);
    expect(`${name}: ${text}`).not.toMatch(REASSURING);
  }
  for (const text of [screens.result, screens.history]) expect(text).toMatch(/(call|tell) (your care team|them) now/);
  if (sessions[0].taskType === 'fatigueQ') expect(screens.summary).toContain('Not validated');
});

test('a recovery is told with its date', async () => {
  const { history, summary, dashboard } = await told(
    every(7, 'cognition', [...times(12, 55), ...times(14, 41), ...times(6, 55)]),
  );
  for (const text of [history, summary, dashboard])
    expect(text).toMatch(/Cognition was down 2\d% from 20 Oct, recovered on 26 Jan/);
});

test.each([
  ['21 of 21', [...times(5, [5, 4]), [5, 21]]],
  ['steady at 18', times(6, [5, 18])],
])('mood %s gets the same help on History as on Result', async (_, scores) => {
  const { result, overview, history } = await told(every(28, 'moodQ', scores));
  for (const text of [result, history]) expect(text).toMatch(/things have been hard.*emergency.*Nobody watches/s);
  expect(result + overview + history).not.toMatch(REASSURING);
});

test('a lower result after seven months away invites a retest, and confirms nothing', async () => {
  const { home, result, history, summary } = await told([
    ...every(7, 'cognition', times(20, 60), 210),
    takenDaysAgo(0, 'cognition', 50),
  ]);
  for (const text of [result, history, summary]) expect(text).toMatch(/lower after a long break.*Practice fades/s);
  expect(home).toMatch(/Cognition: please take it again tomorrow, or by Monday,? 9 March.*Call your care team now/s);
  expect(result + history + summary).not.toMatch(/Confirmed/);
});

test('a small step from keyboard to touch is a change of setup', async () => {
  const byKeyboard = { score: 60, conditions: { input: 'keyboard' } };
  const { result, history, dashboard } = await told(every(7, 'cognition', [...times(12, byKeyboard), 50]));
  expect(result).toMatch(/10 answers lower than last time.*answered in a different way.*A change of setup/s);
  expect([history.includes('A change of setup'), dashboard]).toEqual([true, '']);
});

test('a slow slip of less than the meaningful size is named, and not called usual', async () => {
  const scores = Array.from({ length: 40 }, (_, week) => [24 - 0.15 * week, 20]);
  const { result, overview, history } = await told(every(7, 'dexterity', scores));
  for (const text of [result, overview, history]) {
    expect(text).toContain('Right hand: lower than at first');
    expect(text).not.toMatch(REASSURING);
  }
});

test('a hand that was never testable raises nothing', async () => {
  const { home, result, dashboard } = await told(every(7, 'dexterity', times(8, rightHandOnly)));
  expect([home, result.includes('In the usual range'), dashboard]).toEqual(['', true, '']);
});

test('an improvement is good news, with no call to make', async () => {
  const { home, result, dashboard } = await told(every(7, 'walk', [...times(12, 150), ...times(8, 220)]));
  for (const text of [result, dashboard]) expect(text).toContain('Walking up 47% since 12 Jan');
  expect(home + result).not.toMatch(/call/i);
});

test('the arrow compares the same hand after the dominant one changes', async () => {
  await openAll(every(7, 'dexterity', [[24, 18], { score: [19, 24], conditions: { dominantHand: 'left' } }]));
  expect(shown('result')).toMatch(
    /Right hand\n24\npinches\n.*\n?Same as last time\nLeft hand\n19\npinches\n.*\n?1 pinch higher/,
  );
});

test('covered scores are not on the page until asked for, while advice, mood support and "Check again" are', async () => {
  const sessions = [takenDaysAgo(1, 'moodQ', [5, 18]), ...every(7, 'walk', [210, 210, 90])];
  await openAll(sessions, { settings: [[SCORES_COVERED, true]] });
  const withoutCalls = (testID) => shown(testID).replace(/^(Care team|Emergency).*$/gm, '');
  for (const testID of ['result', 'history']) {
    expect(withoutCalls(testID)).toMatch(/Walking: worth checking again.*call your care team now/s);
    expect(withoutCalls(testID)).not.toMatch(/\d/);
  }
  expect(screen.queryByRole('slider')).toBeNull();
  expect(shown('history')).toContain('It sounds like things have been hard');
  expect(shown('home')).toContain('Walking: please take it again');

  fireEvent.press(within(screen.getByTestId('result')).getByText('Show my scores'));
  expect(shown('result')).toContain('Walking down 57%');
  fireEvent.press(screen.getByLabelText('Open the visit summary'));
  expect(shown('history')).not.toMatch(/57|90|210/);
});

test('a result taken on a clock that is a year slow is judged at its corrected date', async () => {
  const sessions = every(7, 'walk', [210, 210, 90]);
  const asTaken = { ...sessions.at(-1), startedAt: '2025-03-02T09:58:00.000Z', endedAt: '2025-03-02T10:00:00.000Z' };
  await renderScreen(() => <ResultPage session={asTaken} onDone={jest.fn()} />, { sessions });
  const result = textOf(screen.root);
  expect(result).not.toContain('This is your first result.');
  expect(result).toMatch(/Walking down 57%.*call your care team now/s);
});

test('the first result after a change of questionnaire is not called the first of all', async () => {
  const [earlier, latest] = every(7, 'moodQ', times(2, [5, 5]));
  await openAll([{ ...earlier, conditions: { ...earlier.conditions, instrumentId: 'another' } }, latest]);
  expect(shown('result')).toContain('This is your first result with these questions.');
  expect(shown('result')).not.toContain('This is your first result.');
});
