import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { Command } from 'commander';
import { describePatient } from './findPatient';
import { perform } from './operation';
import { changePatientAddress, erasePatient, exportPatient, lookUpPatient } from './patientOperations';

/** Empty if the input ends first. */
async function readLine(): Promise<string> {
  const lines = createInterface({ input: process.stdin });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  process.stdin.destroy();
  return value;
}

async function confirm(typed: string, consequence: string) {
  const patient = await perform(lookUpPatient, { patient: typed });
  process.stderr.write(`${describePatient(patient)}\n${consequence}\nTo go ahead, type the reference again: `);
  return { id: patient.id, typedAgain: await readLine() };
}

export function patientCommand(): Command {
  const patient = new Command('patient').description('act for a patient who has lost their mailbox or has died');
  const subcommand = (name: string, description: string) =>
    patient.command(name).description(description).argument('<patient>', 'their reference, e-mail address or id');

  subcommand('address', 'change the address that signs in, and end all sign-ins and passkeys')
    .argument('<email>', 'the new address')
    .action(async (typed: string, email: string) => {
      const consequence = `Whoever reads ${email} will be able to sign in as them. Their sign-ins and passkeys will end.`;
      const changed = await perform(changePatientAddress, { ...(await confirm(typed, consequence)), email });
      console.log(
        `They now sign in as ${changed.email}. The old address was ${changed.announced ? 'e-mailed' : 'not e-mailed'}.`,
      );
    });

  subcommand('export', 'write everything that the server holds about them to a JSON file')
    .argument('<file>', 'a new file, which will hold health data unencrypted')
    .action(async (typed: string, file: string) => {
      const path = resolve(file);
      const confirmed = await confirm(typed, `All their data will be written, unencrypted, to ${path}.`);
      await perform(exportPatient, { ...confirmed, path });
      console.log(`Exported to ${path}.`);
    });

  subcommand('erase', 'erase their account and data for good').action(async (typed: string) => {
    const confirmed = await confirm(typed, 'Their account and all their data will be erased. This cannot be undone.');
    console.log(`Erased. Receipt: ${(await perform(erasePatient, confirmed)).receiptId}`);
  });

  return patient;
}
