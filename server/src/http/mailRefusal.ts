import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import { codeOf, loggable } from '../logging';
import { Refusal } from './refusal';

/** Nodemailer's error when SMTP refuses the recipient for good. */
const recipientRefused = z.object({ command: z.literal('RCPT TO'), responseCode: z.number().min(500) });

const CAUSES: Record<string, string> = {
  EAUTH: "refused this server's user name or password",
  EENVELOPE: 'would not take the message',
  EMESSAGE: 'would not take the message',
  ETIMEDOUT: 'did not answer in time',
  ETLS: 'could not encrypt the connection',
};

/** Logs why a mail was not sent, and gives the answer that says so. */
export function mailRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  log.error({ fault: loggable(error) }, 'mail failed');
  if (recipientRefused.safeParse(error).success) return new Refusal('addressRefused');
  const cause = CAUSES[codeOf(error) ?? ''];
  return new Refusal('mailUnavailable', cause && `The mail server ${cause}. Try again later.`);
}
