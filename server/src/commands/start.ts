import { Command } from 'commander';
import { facilities } from '../db/schema';
import { startServer } from '../server';
import type { Services } from '../services';
import { readSettings } from '../settings';

/** How this program was called, so that the lines it suggests can be pasted. */
const invocation = () => (process.env.npm_lifecycle_event === 'start' ? 'npm run cli --' : 'ms-monitoring');

async function nextSteps({ db, settings, publicUrl }: Services): Promise<string[]> {
  const existing = await db.direct((tx) => tx.select({ id: facilities.id }).from(facilities).limit(1));
  const codes = settings.SMTP_URL ? [] : ['Sign-in codes appear here, since SMTP_URL is not set.'];
  if (existing.length > 0) {
    return [`Open ${publicUrl} to sign in. For a new patient code, run: ${invocation()} facility code`, ...codes];
  }
  const shared = ['DATABASE_URL', 'DATA_DIR'].find((name) => process.env[name]);
  return [
    `There is no facility yet. In another terminal${shared ? `, with the same ${shared}` : ''}, create one with your own details:`,
    `\n  ${invocation()} facility create --name "My clinic" --country GB --timezone Europe/London --phone "020 7946 0000" --emergency-phone 999 --admin admin@example.org --clinician clinician@example.org\n`,
    'Then open the links that it prints.',
    ...codes,
  ];
}

export function startCommand(): Command {
  return new Command('start').description('serve the API and the web app').action(async () => {
    const { services, close } = await startServer(readSettings(process.env));
    // npm passes on a Ctrl-C that this process has also had, so a repeat must not cut the shutdown short.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void close());
    console.log([`Listening on ${services.publicUrl}`, ...(await nextSteps(services))].join('\n'));
  });
}
