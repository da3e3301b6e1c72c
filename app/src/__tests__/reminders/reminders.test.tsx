import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DEFAULT_SCHEDULE } from '@ms-monitoring/core/schedule';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { notifications } from '../support/fakeNotifications';
import { renderApp } from '../support/renderApp';
import { seedPatient } from '../support/renderAsPatient';
import { pressButton, stopClockInEachTest, until, untilText } from '../support/stillClock';

stopClockInEachTest();

const DUE_MORNING = new Date('2026-03-05T09:00:00Z');
const deliveredAt = (instant) => notifications.deliverAt(new Date(instant));

/** On 2 March, with vision due on the 5th and every other task paused. */
async function launch() {
  await seedPatient({
    schedule: DEFAULT_SCHEDULE.map((entry) => ({ ...entry, paused: entry.taskType !== 'vision' })),
    sessions: [syntheticSession('vision', { endedAt: '2026-02-05T15:00:00Z' })],
  });
  const view = renderApp();
  await untilText('Nothing due today');
  return view;
}

const untilPlanned = () => until(() => notifications.pending.length > 0);
const pressRole = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

async function openFromProfile(row) {
  await pressRole('tab', 'Profile');
  await pressButton(row);
}

test('check 9: a due vision task is reminded at 09:00, and a tap opens its intro', async () => {
  await launch();
  await untilPlanned();
  expect([deliveredAt('2026-03-04T09:00:00Z'), deliveredAt('2026-03-05T08:59:00Z')]).toEqual([[], []]);
  const notices = deliveredAt(DUE_MORNING);
  expect(notices).toHaveLength(1);
  expect(`${notices[0].content.title} ${notices[0].content.body}`).not.toMatch(/\bMS\b|sclerosis|vision|Zoë/i);
  await act(async () => notifications.tap(notices[0]));
  await untilText('Measure your screen');
});

test('reminders go on for a phone that is left alone, and of several at one time only the first sounds', async () => {
  const everyDays = { walk: 7, dexterity: 7, vision: 28, moodQ: 90 };
  await seedPatient({
    schedule: DEFAULT_SCHEDULE.map(({ taskType }) => ({
      taskType,
      everyDays: everyDays[taskType] ?? 7,
      paused: !everyDays[taskType],
    })),
    sessions: Object.keys(everyDays).map((task) => syntheticSession(task, { endedAt: '2026-03-02T09:30:00Z' })),
  });
  renderApp();
  await until(() => notifications.pending.some(({ trigger }) => trigger.type === 'yearly'));
  const shownAt = (instant) => deliveredAt(instant).map(({ content }) => `${content.data.taskType} ${content.sound}`);
  expect(shownAt('2026-03-09T09:00:00Z')).toEqual(['walk true', 'dexterity false']);
  expect(shownAt('2028-01-03T09:00:00Z')).toEqual(['walk true', 'dexterity false']);
  expect(shownAt('2028-01-01T09:00:00Z')).toEqual(['vision false']);
  expect(shownAt('2027-11-27T09:00:00Z')).toEqual(['moodQ false']);
  const channels = notifications.pending.map(({ content, trigger }) => `${trigger.channelId} ${content.sound}`);
  expect(new Set(channels)).toEqual(new Set(['reminders true', 'furtherReminders false']));
});

test('a tap that starts the app opens the intro, and only once', async () => {
  const { unmount } = await launch();
  await untilPlanned();
  unmount();
  notifications.tap(deliveredAt(DUE_MORNING)[0]);
  renderApp();
  await untilText('Measure your screen');
  expect(notifications.lastResponse).toBeNull();
});

test('a new time moves the reminder, and the toggle removes it', async () => {
  await launch();
  await openFromProfile('Reminders');
  await pressButton(/^Vision: change the time/);
  const picker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.getByTestId('time-wheels').props;
  await act(async () => picker.onValueChange({}, new Date('2000-01-01T18:30:00Z')));
  await until(() => deliveredAt('2026-03-05T18:30:00Z').length === 1);
  expect(deliveredAt(DUE_MORNING)).toEqual([]);
  await pressRole('switch', 'Remind me');
  await until(() => notifications.pending.length === 0);
});

test('denied notifications are asked for once, and Reminders then links to settings', async () => {
  Object.assign(notifications, { permission: 'unasked', answer: 'refused' });
  await launch();
  await until(() => notifications.permission === 'refused');
  await openFromProfile('Reminders');
  await untilText('Open settings');
  expect(screen.getByText('Notifications are turned off')).toBeTruthy();
  await pressRole('link', 'Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(notifications).toMatchObject({ timesAsked: 1, pending: [] });
});

test('signing out leaves no reminder, pending or shown', async () => {
  await launch();
  await untilPlanned();
  deliveredAt(DUE_MORNING);
  await openFromProfile('Sign out');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)));
  await untilText('Welcome');
  await until(() => notifications.pending.length === 0);
  expect(notifications.shown).toEqual([]);
});
