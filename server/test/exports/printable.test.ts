import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { printable } from '../../src/sessions/printable';
import { refusalOf, sessionOf, standInForFile } from '../support/suite';

const server = await standInForFile();

test('only control characters and broken pairs are replaced', () => {
  const unit = fc.constantFrom(...'\\"ubf0\0\b\f\t\n\x1b\x7f\x85é😀', '\ud800');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(JSON.parse(printable(JSON.stringify(text)))).toBe(text.replace(/(?![\t\n])[\p{Cc}\p{Cs}]/gu, '\ufffd'));
    }),
  );
});

test("NUL in a phone's model or version loses no result, and reaches no export", async () => {
  const facility = await server.addFacility();
  const [patient, clinician] = [await server.addPatient(facility), await server.addClinician(facility)];
  const body = sessionOf(patient, 'cognition', { deviceModel: 'Phone\0', appVersion: '1\0' });
  await patient.ok('uploadSession', { body });
  expect(refusalOf(await patient.call('uploadSession', { body }))).toBe('409 duplicateSession');
  expect((await patient.ok('exportData')).sessions).toMatchObject([
    { deviceModel: 'Phone\ufffd', appVersion: '1\ufffd' },
  ]);

  // As release 1.0.0 stored it.
  await server.services.db.direct((tx) =>
    tx.execute(sql`update sessions set document = replace(document, ${'\ufffd'}, ${'\\u0000'})`),
  );
  for (const format of ['csv', 'fhir']) {
    const file = await clinician.ok('downloadResults', { params: { id: patient.id }, query: { format } });
    expect(file).toMatch(/Phone\ufffd.+1\ufffd/);
  }
});
