import { syntheticReport } from '@ms-monitoring/core/synthetic/reports';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { UnsentReports } from '../../components/home/ReportEntry';
import { OwnReportsScreen } from '../../screens/reports/OwnReportsScreen';
import { ReportScreen } from '../../screens/reports/ReportScreen';
import { network, storage } from '../support/fakeDevice';
import { PATIENT_ID, server } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { pressButton, stopClockInEachTest, until, untilText } from '../support/stillClock';

stopClockInEachTest();

const ALL_ON = { monitoring: true, sharing: true, reminders: true };

async function choose(...names) {
  for (const name of names) await act(async () => fireEvent.press(screen.getByText(name)));
}

async function openForm(seed = {}, Screen = ReportScreen) {
  const view = await renderScreen(Screen, seed);
  await pressButton('It is not an emergency');
  return view;
}

test('missing and wrong answers are each named, and nothing typed is lost', async () => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'x'.repeat(501));
  await pressButton('Send to my care team');
  for (const problem of ['Choose what has changed.', 'Choose when it began.', 'Choose whether it is new.'])
    await untilText(problem);
  await untilText('This has 501 characters. Shorten it to 500.');
  expect(screen.getByLabelText('Note (optional)').props.value).toHaveLength(501);

  fireEvent.changeText(screen.getByLabelText('Note (optional)'), ' $t(common.back) {{x}} ');
  await choose('Sight', 'Left', 'Sight', 'A fall', 'Earlier', 'I have had it before', 'Fever', 'None of these');
  fireEvent.changeText(screen.getByLabelText(/^The day it began/), '14 févr');
  await pressButton('Send to my care team');
  await untilText('Sent to your care team');
  expect(server.reports).toMatchObject([
    {
      symptoms: [{ symptom: 'fall', side: null }],
      since: '2026-02-14',
      isNew: false,
      triggers: [],
      note: '$t(common.back) {{x}}',
    },
  ]);
});

test('a failed save keeps the answers, a second tap makes no second report, and a paused test is not offered', async () => {
  const schedule = server.schedule.map((entry) => ({ ...entry, paused: entry.taskType === 'walk' }));
  await openForm({ schedule });
  await choose('Weakness', 'Today', 'It is new');
  storage.changesUntilCrash = 0;
  await pressButton('Send to my care team');
  await untilText(/could not be saved/);
  storage.changesUntilCrash = Infinity;
  const send = screen.getByRole('button', { name: 'Send to my care team' });
  await act(async () => [fireEvent.press(send), fireEvent.press(send)]);
  await untilText('Sent to your care team');
  expect(server.reports).toMatchObject([{ since: '2026-03-02', triggers: null }]);
  expect([screen.queryByText('Dexterity'), screen.queryByText('Walking')]).toEqual([expect.anything(), null]);
});

test('a patient on the first consent text is asked after the emergency signs, and before any question', async () => {
  const { data } = await renderScreen(ReportScreen, { consent: { version: '1' } });
  await untilText('Emergency: 999');
  await pressButton('It is not an emergency');
  await untilText('Read the new text');
  await untilText('Care team: 020 7946 0000');
  expect(screen.queryByText('What has changed?')).toBeNull();
  await act(() => data.changeConsent(ALL_ON, { acceptsNewText: true }));
  await untilText('What has changed?');
});

test('a report made without sharing stays on Home until the patient chooses to send it', async () => {
  const WithHome = (props) => [<ReportScreen key="form" {...props} />, <UnsentReports key="home" />];
  const { data } = await openForm({ consent: { sharing: false } }, WithHome);
  await choose('Balance', 'Yesterday', 'It is new');
  await pressButton('Save on this phone');
  await untilText('Not sent');
  await act(() => data.changeConsent(ALL_ON).then(data.refresh));
  await untilText('Your care team has not received your report');
  expect(server.requestsTo('uploadReport')).toEqual([]);
  await pressButton('Send now');
  await until(() => !screen.queryByText('Your care team has not received your report'));
  expect(server.reports).toHaveLength(1);
});

test('taking a report back is a further record, and says so while the team has not been told', async () => {
  const report = { ...syntheticReport({ patientId: PATIENT_ID }), receivedAt: new Date().toISOString() };
  server.reports.push(report);
  const { data } = await renderScreen(OwnReportsScreen);
  await pressButton('Take it back');
  network.online = false;
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Take it back' }).at(-1)));
  await untilText('Your care team has not been told that you took this back.');
  network.online = true;
  await act(data.refresh);
  await until(() => !screen.queryByText(/has not been told/));
  expect(server.reports).toMatchObject([report, { kind: 'takenBack', reportId: report.id }]);
});
