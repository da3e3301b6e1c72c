import { Command } from 'commander';
import { backupCommand, restoreCommand } from './commands/backup';
import { facilityCommand } from './commands/facility';
import { instrumentCommand } from './commands/instrument';
import { passkeysCommand } from './commands/passkeys';
import { patientCommand } from './commands/patient';
import { startCommand } from './commands/start';
import { OperatorError } from './operatorError';

// Whatever this program writes holds health data, so only its own user may read it.
process.umask(0o077);

const program = new Command('ms-monitoring')
  .description('Home monitoring for multiple sclerosis. Settings come from environment variables.')
  .addCommand(startCommand())
  .addCommand(facilityCommand())
  .addCommand(patientCommand())
  .addCommand(instrumentCommand())
  .addCommand(passkeysCommand())
  .addCommand(backupCommand())
  .addCommand(restoreCommand());

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
