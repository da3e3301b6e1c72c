import { syntheticHistory } from '@ms-monitoring/core/synthetic/history';
import { fireEvent, screen } from '@testing-library/react-native';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { files } from '../support/fakeDevice';
import { renderScreen } from '../support/renderScreen';
import { pass, pressButton, stopClockInEachTest, until } from '../support/stillClock';

stopClockInEachTest();

const openHistory = () => renderScreen(HistoryScreen, { sessions: syntheticHistory('relapse', { now: new Date() }) });
const openWalking = () => fireEvent.press(screen.getByTestId('overview-walk'));

test('a screen reader hears the chart in words, and steps through its results', async () => {
  await openHistory();
  openWalking();
  const chart = () => screen.getByRole('slider', { name: /^Steps in 2 minutes: 26 results from/ });
  fireEvent(chart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart()).toHaveAccessibilityValue({ now: 25, text: /^21 Feb 2026, \d+ steps, In usual range/ });
});

test('an old result does not reassure someone who has not managed the test since', async () => {
  await renderScreen(HistoryScreen, { sessions: syntheticHistory('cannotWalk', { now: new Date() }) });
  openWalking();
  fireEvent.press(screen.getByRole('radio', { name: '12 months' }));
  expect(screen.getByRole('slider', { name: /^Steps in 2 minutes/ })).toBeOnTheScreen();
  expect(screen.getByText(/Walking: no score \d+ times in a row/)).toBeOnTheScreen();
  expect(screen.queryByText('In the usual range')).toBeNull();
});

test('the visit summary is shared as a PDF whose file names nobody and is removed', async () => {
  await openHistory();
  await pressButton('Open the visit summary');
  await pressButton('Share as PDF');
  await until(() => files.shared.length === 1);
  await pass(5 * 60_000);
  expect(files.onDisk.size).toBe(0);
  expect(files.shared[0]).toEqual({
    uri: 'file:///cache/outgoing/visit-summary-2026-03-02.pdf',
    mimeType: 'application/pdf',
    text: expect.stringMatching(/Zoë O&#39;Neil.*Walking was down/s),
  });
});
