import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { licensedFile } from '@ms-monitoring/core/test/questionnaire/licensedFile';
import { expect, test } from 'vitest';
import { readInstrumentFile } from '../../src/instruments/file';
import { loadInstrument } from '../../src/instruments/load';
import { runCli } from '../support/cliProcess';
import { standInForFile, upload } from '../support/suite';

const server = await standInForFile();
const path = join(server.services.settings.DATA_DIR, 'instrument.json');

async function read(content) {
  await writeFile(path, content);
  return readInstrumentFile(path);
}

function load(facility, instrument) {
  server.advanceClock(1000);
  return loadInstrument.run(server.services, { facility: facility.id, instrument });
}

test("patients get their own facility's newest instrument of each kind, and older answers still upload", async () => {
  const [facility, elsewhere] = [await server.addFacility(), await server.addFacility()];
  const [patient, stranger] = [await server.addPatient(facility), await server.addPatient(elsewhere)];
  const newer = { ...licensedFile('mood'), version: '10' };
  for (const instrument of [licensedFile('mood'), licensedFile('fatigue'), newer]) await load(facility, instrument);
  expect((await patient.ok('listInstruments')).instruments).toEqual([licensedFile('fatigue'), newer]);
  expect((await stranger.ok('listInstruments')).instruments).toEqual([]);

  await upload(patient, 'moodQ', { conditions: { instrumentId: 'synthetic-mood@2.0' } });
  expect((await patient.ok('listSessions')).sessions[0].conditions).toMatchObject({ validated: true });
});

test('a version can be loaded again, but never changed', async () => {
  const facility = await server.addFacility();
  const original = licensedFile('mood');
  for (const instrument of [original, { ...original, version: '3' }, original]) await load(facility, instrument);
  await expect(load(facility, { ...original, instructions: 'Changed.' })).rejects.toThrow('new version');
  expect((await (await server.addPatient(facility)).ok('listInstruments')).instruments).toEqual([original]);
});

test('a file saved on Windows reads the same, and one in another encoding is refused rather than garbled', async () => {
  const instrument = { ...licensedFile('fatigue'), name: 'Échelle synthétique' };
  const text = JSON.stringify(instrument, null, 2).replaceAll('\n', '\r\n');
  expect(await read(`\ufeff${text}`)).toEqual(instrument);
  expect(await read(text.normalize('NFD'))).toEqual(instrument);
  await expect(read(text.replace('statement 3', '\\u0000'))).rejects.toThrow('Item 3, text: must hold no control');
  await expect(read(Buffer.from(text, 'latin1'))).rejects.toThrow('Save it as UTF-8');
  await expect(read(text.slice(0, 200))).rejects.toThrow('not valid JSON');
  await expect(readInstrumentFile(`${path}.missing`)).rejects.toThrow('no such file');
});

test('the command names the item at fault in a bad file', async () => {
  const instrument = licensedFile('fatigue');
  instrument.items[9].options.pop();
  await writeFile(path, JSON.stringify(instrument));
  const { exitCode, stderr } = await runCli(['instrument', 'load', path], {
    DATA_DIR: server.services.settings.DATA_DIR,
  });
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('was not loaded. Item 10: its options must score')]);
});

test.each(['\0', '\ud800'])('%j in the instructions is refused by name', async (character) => {
  const file = JSON.stringify({ ...licensedFile('mood'), instructions: `Answer${character}` });
  await expect(read(file)).rejects.toThrow('instructions: must hold no control characters');
});
