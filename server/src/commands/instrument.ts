import { LANGUAGES } from '@ms-monitoring/core/locales/languages';
import { languagesServedBy } from '@ms-monitoring/core/questionnaire/choose';
import { Command } from 'commander';
import { readInstrumentFile } from '../instruments/file';
import { loadInstrument } from '../instruments/load';
import { perform } from './operation';

export function instrumentCommand(): Command {
  const command = new Command('instrument').description("load a facility's licensed questionnaires");
  command
    .command('load')
    .description('check a questionnaire file, and use it from now on for its kind (fatigue or mood) and language')
    .argument('<file>', 'a JSON file, as docs/questionnaires.md describes')
    .option('--facility <id or name>', 'needed when there are several facilities')
    .action(async (file: string, { facility }: { facility?: string }) => {
      const instrument = await readInstrumentFile(file);
      const { facilityName, instrumentId } = await perform(loadInstrument, { facility, instrument });
      const status = instrument.validated ? 'validated' : 'not validated';
      console.log(`${facilityName} now uses ${instrument.name} (${instrumentId}, ${status}) for ${instrument.kind}.`);
      const languages = languagesServedBy(instrument).map((code) => LANGUAGES[code].name);
      console.log(`It is for patients whose app is in: ${languages.join(', ')}.`);
    });
  return command;
}
