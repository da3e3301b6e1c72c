import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { Command } from 'commander';
import { backUp, type RowCounts } from '../backup/backUp';
import { restore } from '../backup/restore';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import { perform } from './operation';

const describeCounts = ({ facilities = 0, users = 0, sessions = 0 }: RowCounts) =>
  `Facilities: ${facilities}. Accounts: ${users}. Sessions: ${sessions}.`;

export function backupCommand(): Command {
  return new Command('backup')
    .description('write the database to a file; the server may be running')
    .argument('<file>', 'a new file, which will hold health data unencrypted')
    .action(async (file: string) => {
      const settings = readSettings(process.env);
      // Run from another folder, it would otherwise make a new database and back that up.
      if (!settings.DATABASE_URL && !existsSync(join(settings.DATA_DIR, 'database'))) {
        throw new OperatorError(
          `There is no database in DATA_DIR (${settings.DATA_DIR}), and DATABASE_URL is not set.`,
        );
      }
      const path = resolve(file);
      console.log(`Backed up to ${path}. ${describeCounts(await perform(backUp, { path }, settings))}`);
    });
}

export function restoreCommand(): Command {
  return new Command('restore')
    .description(
      'load a backup into a new database, embedded or PostgreSQL, without the people erased and the access ended since',
    )
    .argument('<file>', 'a file that the backup command wrote')
    .option(
      '--without-receipts',
      'go ahead although the receipts are lost, so erased people and ended access may come back',
    )
    .action(async (file: string, options: { withoutReceipts?: boolean }) => {
      const { createdAt, counts } = await restore(readSettings(process.env), resolve(file), options);
      console.log(`Restored the backup of ${createdAt}. ${describeCounts(counts)}`);
    });
}
