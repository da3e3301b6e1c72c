import { createTransport } from 'nodemailer';
import { isLoopback, type Settings } from './settings';

/** No message names a disease, a facility, a result or a patient. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** A POST to it stops such mails. Mail apps offer that as a button. */
  stopUrl?: string;
  /** What the terminal shows in place of the message when there is no SMTP server. It names no address. */
  terminalLine?: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

// Together under the app's 15 s time-out, so that people hear that no mail was sent.
const TIMEOUTS_MS = { connectionTimeout: '4000', greetingTimeout: '4000', socketTimeout: '6000' };

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): SendMail {
  if (!SMTP_URL) {
    return async ({ terminalLine }) => {
      if (terminalLine) console.log(terminalLine);
    };
  }
  const url = new URL(SMTP_URL);
  const encryption = isLoopback(url.hostname) ? { ignoreTLS: 'true' } : { requireTLS: 'true' };
  for (const [name, value] of Object.entries({ ...TIMEOUTS_MS, ...encryption })) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  const transport = createTransport(url.href);
  const from = MAIL_FROM ?? `no-reply@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}`;
  return async ({ to, subject, text, stopUrl }) => {
    const headers = { 'List-Unsubscribe': `<${stopUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' };
    await transport.sendMail({ from, to, subject, text, ...(stopUrl && { headers }) });
  };
}
