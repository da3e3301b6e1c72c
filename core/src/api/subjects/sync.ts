import { z } from 'zod';
import { PURPOSES } from '../account';
import { detailsSchema } from '../details';
import { route } from '../route';

export const SYNC_ROUTES = {
  getFingerprint: route('GET', '/fingerprint', ['patient'], 'A value that changes when there is something new for me', {
    reply: z.object({ fingerprint: z.string() }),
  }),
  getDetails: route('GET', '/details', ['patient'], 'My height and dominant hand', { reply: detailsSchema }),
  changeDetails: route('PATCH', '/details', ['patient'], 'Set either of them, while I share', {
    body: detailsSchema.partial(),
    reply: detailsSchema,
  }),
  withdrawBySecret: route('POST', '/consent/withdrawal', 'public', 'Withdraw one consent without signing in', {
    body: z.object({ secret: z.uuid(), purposes: z.array(z.enum(PURPOSES)).min(1).max(PURPOSES.length) }),
    /** False if one of them has been given anew since, which the secret does not reach. */
    reply: z.object({ withdrawn: z.boolean() }),
  }),
};
