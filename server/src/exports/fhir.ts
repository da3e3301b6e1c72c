import type { Annotation, Bundle, Observation, Patient, Procedure, Resource } from '@medplum/fhirtypes';
import { isUnableReason } from '@ms-monitoring/core/session/flags';
import type { ReceivedSession } from '@ms-monitoring/core/session/schema';
import { TASKS } from '@ms-monitoring/core/tasks';
import { CATEGORY, localCoding, LOINC_STEPS, UCUM } from './fhirCodes';
import { conditionsOf, instrumentOf, readingsOf, type PatientRecord, type Reading } from './record';
import { storyResources } from './storyResources';
import { readingName } from './terms';

/** FHIR forbids empty lists and empty strings. */
const unlessEmpty = <T>(items: T[]) => (items.length > 0 ? items : undefined);

/** Annotations are Markdown, where users' text must stay text. */
const note = (label: string, items: readonly string[]): Annotation[] =>
  items.length > 0 ? [{ text: `${label}: ${items.join(', ').replace(/[\\`*_[\]<>&]/g, '\\$&')}` }] : [];

function sessionParts(session: ReceivedSession, base: string, id: string) {
  const tag = [
    ...session.flags.map((flag) => localCoding(base, 'flag', flag)),
    ...session.context.map((context) => localCoding(base, 'context', context)),
    ...(instrumentOf(session)?.validated === false ? [localCoding(base, 'instrument-status', 'not-validated')] : []),
  ];
  return {
    id,
    meta: tag.length > 0 ? { tag } : undefined,
    identifier: [{ system: `${base}/identifier/result`, value: id }],
    subject: { reference: `Patient/${session.patientId}` },
  };
}

const notesOf = (session: ReceivedSession) => [
  ...note('Quality flags', session.flags),
  ...note('Context', session.context),
  ...note('Conditions', conditionsOf(session)),
];

function observation(session: ReceivedSession, reading: Reading, base: string): Observation {
  const { measure, series, value } = reading;
  const instrument = instrumentOf(session);
  const measureCode = series === 'all' ? measure.id : `${measure.id}-${series}`;
  // The instrument is part of the code, so that a receiver cannot join two instruments' scores in one line.
  const coding = localCoding(base, 'measure', instrument ? `${measureCode}:${instrument.instrumentId}` : measureCode);
  const common = sessionParts(session, base, `${session.id}-${measureCode}`);
  const unit = measure.ucum;
  return {
    resourceType: 'Observation',
    ...common,
    status: 'final',
    category: [{ coding: [{ system: CATEGORY, code: instrument ? 'survey' : 'activity' }] }],
    code: { coding: measure.id === 'steps' ? [LOINC_STEPS, coding] : [coding], text: readingName(reading, session) },
    effectivePeriod: { start: session.startedAt, end: session.endedAt },
    issued: session.receivedAt,
    performer: [common.subject],
    valueQuantity: { value, unit: unit.replace(/[{}]/g, ''), system: UCUM, code: unit },
    method: {
      coding: [localCoding(base, 'method', `${session.taskType}-v${session.methodVersion}`)],
      text: `${TASKS[session.taskType].exportName}, taken at home without supervision`,
    },
    device: { display: `${session.deviceModel}, app ${session.appVersion}` },
    note: unlessEmpty(notesOf(session)),
  };
}

/** An attempt is no Observation, so nothing that charts results can pick it up. */
function attempt(session: ReceivedSession, reason: string, base: string): Procedure {
  const measured = readingsOf(session).map((reading) => `${readingName(reading, session)} ${reading.value}`);
  return {
    resourceType: 'Procedure',
    ...sessionParts(session, base, session.id),
    status: isUnableReason(reason) ? 'not-done' : 'stopped',
    statusReason: { coding: [localCoding(base, 'attempt-reason', reason)] },
    code: {
      coding: [localCoding(base, 'task', session.taskType)],
      text: `${TASKS[session.taskType].exportName}: attempt without a valid result`,
    },
    performedPeriod: { start: session.startedAt, end: session.endedAt },
    note: unlessEmpty([...notesOf(session), ...note('Recorded, but not a valid result', measured)]),
  };
}

function patientOf({ patient, facility }: PatientRecord, base: string): Patient {
  const recordNumber = { system: `${base}/identifier/record-number/${facility.id}`, value: patient.recordNumber };
  return {
    resourceType: 'Patient',
    id: patient.id,
    identifier: [
      { system: `${base}/identifier/reference/${facility.id}`, value: patient.reference },
      ...(patient.recordNumber ? [recordNumber] : []),
    ],
    name: [{ text: patient.displayName }],
    managingOrganization: { display: facility.name },
  };
}

/** A FHIR R4 collection. Local codes and identifiers are named under the server's public URL. */
export async function* resultsAsFhir(record: PatientRecord, publicUrl: string, now: Date): AsyncGenerator<string> {
  const base = new URL('/fhir', publicUrl).href;
  const entriesOf = (session: ReceivedSession): Resource[] =>
    session.reason === null
      ? readingsOf(session).map((reading) => observation(session, reading, base))
      : [attempt(session, session.reason, base)];
  const asJson = (resource: Resource) =>
    JSON.stringify({ fullUrl: `${base}/${resource.resourceType}/${resource.id}`, resource });
  const further = (resources: Resource[]) => resources.map((resource) => `,${asJson(resource)}`).join('');

  const bundle: Bundle = { resourceType: 'Bundle', type: 'collection', timestamp: now.toISOString() };
  yield `${JSON.stringify(bundle).slice(0, -1)},"entry":[${asJson(patientOf(record, base))}`;
  for await (const sessions of record.sessionPages) yield further(sessions.flatMap(entriesOf));
  yield `${further(storyResources(record, base))}]}`;
}
