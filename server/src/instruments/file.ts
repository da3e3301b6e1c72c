import { readFile, stat } from 'node:fs/promises';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { InstrumentError, parseInstrument } from '@ms-monitoring/core/questionnaire/parse';
import { codeOf } from '../logging';
import { OperatorError } from '../operatorError';

const MAX_FILE_BYTES = 1024 * 1024;

function reasonFor(error: unknown): string {
  if (error instanceof InstrumentError) return error.message;
  if (error instanceof SyntaxError) return `It is not valid JSON: ${error.message}`;
  const code = codeOf(error);
  if (code === 'ERR_ENCODING_INVALID_ENCODED_DATA') return 'It is not UTF-8 text. Save it as UTF-8';
  return code === 'ENOENT' ? 'There is no such file' : `It cannot be read: ${code}`;
}

export async function readInstrumentFile(path: string): Promise<Instrument> {
  try {
    if ((await stat(path)).size > MAX_FILE_BYTES) throw new InstrumentError('It is larger than 1 MiB');
    return parseInstrument(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path))));
  } catch (error) {
    throw new OperatorError(`${path} was not loaded. ${reasonFor(error)}.`);
  }
}
