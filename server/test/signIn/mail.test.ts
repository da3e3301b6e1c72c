import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { newEmail } from '../support/people';
import { refusalOf, standInForFile } from '../support/suite';

const inbox = [];
let refuseWith;
beforeEach(() => void (refuseWith = undefined));

const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(refuseWith && Object.assign(new Error(`No ${address}`), { responseCode: refuseWith })),
  async onData(stream, { envelope }, done) {
    inbox.push({ to: envelope.rcptTo[0].address, message: await text(stream) });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const server = await standInForFile({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
const ask = (email) => server.nobody.call('requestCode', { body: { email } });

test('a code arrives through a real SMTP server, and a failed delivery is reported', async () => {
  const email = newEmail();
  await ask(email);
  expect(inbox.at(-1)).toEqual({ to: email, message: expect.not.stringMatching(/sclerosis/i) });

  refuseWith = 550;
  expect(refusalOf(await ask(email))).toBe('503 addressRefused');
  refuseWith = 451;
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
  refuseWith = 451;
  for (let tries = 0; tries < 7; tries++) expect(refusalOf(await ask(email))).toBe('503 mailUnavailable');
  refuseWith = undefined;
  expect((await ask(email)).status).toBe(200);
  expect((await server.nobody.call('verifyCode', { body: { email, code } })).status).toBe(200);
});
