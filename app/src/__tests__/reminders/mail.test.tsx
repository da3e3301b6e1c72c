import { act, fireEvent, screen } from '@testing-library/react-native';
import { MailReminders } from '../../components/reminders/MailReminders';
import { refusal, server } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { pressButton, stopClockInEachTest, until, untilText } from '../support/stillClock';

stopClockInEachTest();

const toggle = () => screen.queryByRole('switch', { name: 'Send me e-mails' });

test("e-mails start off, stay off if the server cannot be told, and are asked for in the phone's zone", async () => {
  await renderScreen(MailReminders);
  await until(toggle);
  server.on.putReminderMail = () => refusal('serverError');
  await act(async () => fireEvent.press(toggle()));
  await until(() => screen.UNSAFE_queryAllByProps({ role: 'alert' }).length);
  expect(toggle()).not.toBeChecked();

  server.on.putReminderMail = server.usual.putReminderMail;
  await act(async () => fireEvent.press(toggle()));
  await untilText(/^No e-mail is planned/);
  expect(server.mailChoice).toEqual({ enabled: true, timeLocal: '09:00', timeZone: 'Europe/London' });
});

test('someone who has moved can have the e-mails follow', async () => {
  server.mailChoice = { enabled: true, timeLocal: '18:30', timeZone: 'Asia/Tokyo' };
  await renderScreen(MailReminders);
  await pressButton('Use the time where I am');
  await until(() => !screen.queryByText(/Asia\/Tokyo/));
  expect(server.mailChoice).toEqual({ enabled: true, timeLocal: '18:30', timeZone: 'Europe/London' });
});

test.each([
  [{ sharing: false }, /knows what is due only while you share/],
  [{ version: '1' }, /new consent text/],
])('with consent %o the app says why there are no e-mails', async (consent, why) => {
  await renderScreen(MailReminders, { consent });
  await untilText(why);
  expect([toggle(), server.requestsTo('getReminderMail')]).toEqual([null, []]);
});
