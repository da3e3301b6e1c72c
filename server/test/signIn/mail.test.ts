import { afterAll, expect, test } from 'vitest';
import { newEmail } from '../support/people';
import { startSmtpServer } from '../support/smtpServer';
import { refusalOf, standInForFile } from '../support/suite';

const { url, inbox, manners, close } = await startSmtpServer();
afterAll(close);

const server = await standInForFile({ SMTP_URL: url });
const ask = (email) => server.nobody.call('requestCode', { body: { email } });

test('a code arrives through a real SMTP server, and a failed delivery is reported', async () => {
  const email = newEmail();
  await ask(email);
  expect(inbox.at(-1)).toEqual({ to: email, message: expect.not.stringMatching(/sclerosis/i) });

  manners.set(email, 'refuse');
  expect(refusalOf(await ask(email))).toBe('503 addressRefused');
  manners.set(email, 'tryLater');
  expect((await ask(email)).body).toEqual({
    code: 'mailUnavailable',
    message: 'The mail server would not take the message. Try again later.',
  });
  expect(server.logLines.join()).toContain('mail failed');
  expect(server.logLines.join()).not.toContain('example.org');
});

test('codes that the mail server refuses cancel no earlier one, and use up no allowance', async () => {
  const email = newEmail();
  await ask(email);
  const code = /code is (\d{6})/.exec(inbox.at(-1).message)[1];
  manners.set(email, 'tryLater');
  for (let tries = 0; tries < 7; tries++) expect(refusalOf(await ask(email))).toBe('503 mailUnavailable');
  manners.delete(email);
  expect((await ask(email)).status).toBe(200);
  expect((await server.nobody.call('verifyCode', { body: { email, code } })).status).toBe(200);
});

test('a repeated invitation that the mail server refuses leaves the earlier one', async () => {
  const admin = await server.addAdmin(await server.addFacility());
  const body = { email: newEmail(), role: 'clinician' };
  const { code } = await admin.ok('inviteStaff', { body });
  manners.set(body.email, 'tryLater');
  expect(refusalOf(await admin.call('inviteStaff', { body }))).toBe('503 mailUnavailable');
  const invited = await server.addUser(body.email);
  expect((await invited.ok('enrol', { body: { code, displayName: 'Synthetic' } })).user.role).toBe('clinician');
});
