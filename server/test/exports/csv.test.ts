import { text } from 'node:stream/consumers';
import { MEASURES } from '@ms-monitoring/core/measures';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resultsAsCsv } from '../../src/exports/csv';
import { isoIn } from '../../src/exports/localTime';
import { recordOf, variedSessions } from './record';

const rowsOf = async (sessions, patient?) =>
  parse(await text(resultsAsCsv(recordOf(sessions, patient))), { columns: true, bom: true });

test('a walk gives its values with flags and conditions, dated in the facility zone', async () => {
  const rows = await rowsOf([
    syntheticSession('walk', {
      score: 200,
      startedAt: '2026-01-05T12:30:00Z',
      flags: ['briefInterruption'],
      context: ['heat', 'poorSleep'],
      conditions: { aid: 'oneStick', heightCm: null },
    }),
  ]);
  expect(rows.map(({ measure, value, unit }) => [measure, value, unit])).toEqual([
    ['steps', '200', '{steps}'],
    ['cadence', '100', '{steps}/min'],
    ['speed', '1.17', 'm/s'],
    ['turnSpeed', '95', 'deg/s'],
  ]);
  expect(rows[3].description).toBe('Median U-turn speed (not validated)');
  expect(rows[0]).toMatchObject({
    patient_name: 'Zoë Synthetic',
    date: '2026-01-06',
    started_at: '2026-01-06T01:30:00+13:00',
    status: 'completed',
    flags: 'briefInterruption',
    context: 'heat | poorSleep',
    conditions: 'aid=oneStick | carriedIn=frontPocket',
  });
});

test('a test that spans midnight is dated by its end, as on screen', async () => {
  const walk = syntheticSession('walk', {
    startedAt: '2026-01-05T23:59:00+13:00',
    endedAt: '2026-01-06T00:01:00+13:00',
  });
  expect((await rowsOf([walk]))[0]).toMatchObject({ date: '2026-01-06', started_at: '2026-01-05T23:59:00+13:00' });
});

test('each mood subscale is named', async () => {
  const rows = await rowsOf([syntheticSession('moodQ')]);
  expect(rows.map(({ series, description }) => `${series} ${description.split(' (')[0]}`)).toEqual([
    'subA Mood subtotal, subscale A: worry',
    'subB Mood subtotal, subscale B: low mood',
  ]);
});

test('every series of every measure is exported, oldest first', async () => {
  const rows = await rowsOf(variedSessions);
  expect(new Set(rows.filter((row) => row.value).map((row) => `${row.measure} ${row.series}`))).toEqual(
    new Set(MEASURES.flatMap(({ id, series }) => series.map((one) => `${id} ${one.id}`))),
  );
  expect([...new Set(rows.map((row) => row.session_id))]).toEqual(variedSessions.map(({ id }) => id));
});

test('attempts are listed, and never fill the value column', async () => {
  const unable = syntheticSession('vision', { status: 'aborted', reason: 'tooTired' });
  expect(await rowsOf([unable])).toMatchObject([
    { task: 'vision', attempt_reason: 'tooTired', measure: '', value: '' },
  ]);
  const [steps] = await rowsOf([syntheticSession('walk', { score: 25 })]);
  expect(steps).toMatchObject({ status: 'invalid', attempt_reason: 'tooFewSteps', value: '', attempt_value: '25' });
});

test('a zero is a value, and what was not measured has no row', async () => {
  const rows = await rowsOf([syntheticSession('dexterity', { score: 0, results: [{}] })]);
  expect(rows).toMatchObject([{ measure: 'pinches', series: 'dominant', value: '0' }]);
});

test("the app's own questionnaires are marked as not validated", async () => {
  const licensed = { instrumentId: 'scale@2', instrumentName: 'Scale', validated: true };
  expect((await rowsOf([syntheticSession('fatigueQ')]))[0]).toMatchObject({
    instrument_validated: 'no',
    description: expect.stringContaining('not validated'),
  });
  expect((await rowsOf([syntheticSession('moodQ', { conditions: licensed })]))[0]).toMatchObject({
    instrument: 'scale@2',
    instrument_validated: 'yes',
    description: 'Mood subtotal, anxiety (Scale)',
  });
});

test.each([
  ['UTC', '2026-01-05T00:00:00.999Z', '2026-01-05T00:00:00+00:00'],
  ['America/St_Johns', '2026-01-05T02:00:00+01:00', '2026-01-04T21:30:00-03:30'],
  ['Europe/Paris', '2026-10-25T00:30:00Z', '2026-10-25T02:30:00+02:00'],
  ['Europe/Paris', '2026-10-25T01:30:00Z', '2026-10-25T02:30:00+01:00'],
])('in %s, %s is written as %s', (timeZone, instant, written) => {
  expect(isoIn(timeZone)(instant)).toBe(written);
});

test('no sessions give a header alone', async () => {
  expect(await text(resultsAsCsv(recordOf([])))).toMatch(/^\ufeffpatient_name,[a-z_,]+\r\n$/);
});

test.each(["O'Neil", '李', '<b>=1+1', 'Smith, "Jo"'])('the name %s stays as it is', async (displayName) => {
  expect((await rowsOf([syntheticSession('fatigueQ')], { displayName }))[0].patient_name).toBe(displayName);
});

test("no user's text starts a formula, whichever separator the spreadsheet expects", async () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'=+-@;,"\t\r\n a1'), minLength: 1 });
  await fc.assert(
    fc.asyncProperty(awkward, async (typed) => {
      const [row] = await rowsOf([syntheticSession('fatigueQ', { deviceModel: typed })], { displayName: typed });
      for (const cell of [row.patient_name, row.device_model]) {
        expect(cell).not.toMatch(/(^|[;\t\r\n])[=+@-]/);
        expect(cell.replaceAll("'", '')).toBe(typed);
      }
    }),
  );
});
