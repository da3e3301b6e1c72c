import { syntheticReport } from '@ms-monitoring/core/synthetic/reports';

/** A facility with two clinicians and one patient. */
export async function newClinic(server, name = 'Zoë O’Neil') {
  const facility = await server.addFacility();
  const clinician = await server.addClinician(facility, { name: 'Dr Synthetic' });
  const colleague = await server.addClinician(facility, { name: 'Dr Other' });
  const patient = await server.addPatient(facility, { name });
  const params = { id: patient.id };
  const query = { patientId: patient.id };
  // A sign-in of its own, since tests move the clock past the 12 hours of a clinician's.
  const list = async (asked = {}) => (await server.addUser(clinician.email)).ok('listPatients', { query: asked });
  const onScreen = async () => ({
    cursor: (await clinician.ok('listSessions', { query })).cursor,
    reportsCursor: (await clinician.ok('listReports', { query })).cursor,
  });
  return {
    ...{ facility, clinician, colleague, patient, params, query, list, onScreen },
    initials: async (asked = {}) => (await list(asked)).patients.map(({ initials }) => initials),
    review: async (body = {}, by = clinician) =>
      by.call('markReviewed', { params, body: { ...(await onScreen()), ...body } }),
  };
}

export const report = (patient, fields = {}) =>
  patient.ok('uploadReport', { body: syntheticReport({ patientId: patient.id, ...fields }) });
