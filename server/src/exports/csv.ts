import { countsAsDoneAt } from '@ms-monitoring/core/schedule';
import type { ReceivedSession } from '@ms-monitoring/core/session/schema';
import { stringify } from 'csv-stringify/sync';
import { csvDialect } from './csvDialect';
import { isoIn } from './localTime';
import { conditionsOf, instrumentOf, readingsOf, type PatientRecord } from './record';
import { storyRows } from './storyRows';
import { readingName } from './terms';

const COLUMNS = [
  'patient_name',
  'patient_reference',
  'record_number',
  'date',
  'task',
  'status',
  'measure',
  'series',
  'description',
  'value',
  'unit',
  'attempt_reason',
  'attempt_value',
  'flags',
  'context',
  'conditions',
  'instrument',
  'instrument_validated',
  'started_at',
  'ended_at',
  'received_at',
  'device_model',
  'app_version',
  'method_version',
  'session_id',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

const list = (items: readonly string[]) => items.join(' | ');

const whoOf = ({ patient }: PatientRecord): Row => ({
  patient_name: patient.displayName,
  patient_reference: patient.reference,
  record_number: patient.recordNumber,
});

function rowsOf(session: ReceivedSession, record: PatientRecord, local: (instant: string) => string): Row[] {
  const instrument = instrumentOf(session);
  const shared: Row = {
    ...whoOf(record),
    date: local(countsAsDoneAt(session)).slice(0, 10),
    task: session.taskType,
    status: session.status,
    attempt_reason: session.reason,
    flags: list(session.flags),
    context: list(session.context),
    conditions: instrument ? null : list(conditionsOf(session)),
    instrument: instrument?.instrumentId,
    instrument_validated: instrument && (instrument.validated ? 'yes' : 'no'),
    started_at: local(session.startedAt),
    ended_at: local(session.endedAt),
    received_at: local(session.receivedAt),
    device_model: session.deviceModel,
    app_version: session.appVersion,
    method_version: session.methodVersion,
    session_id: session.id,
  };
  // What an invalid attempt measured has a column of its own, so that no chart or mean of `value` takes it in.
  const valueColumn = session.status === 'completed' ? 'value' : 'attempt_value';
  const rows = readingsOf(session).map((reading) => ({
    ...shared,
    measure: reading.measure.id,
    series: reading.series,
    description: readingName(reading, session),
    [valueColumn]: reading.value,
    unit: reading.measure.ucum,
  }));
  return rows.length > 0 ? rows : [shared];
}

const DIALECT = csvDialect(COLUMNS);

/** One row for each value, and one for each attempt that measured nothing. Reports and events follow. */
export async function* resultsAsCsv(record: PatientRecord): AsyncGenerator<string> {
  const local = isoIn(record.facility.timezone);
  yield stringify([], { ...DIALECT, header: true, bom: true });
  for await (const sessions of record.sessionPages) {
    const rows = sessions.flatMap((session) => rowsOf(session, record, local));
    yield stringify(rows, DIALECT);
  }
  const rows = storyRows(record, local).map((row): Row => ({ ...whoOf(record), ...row }));
  yield stringify(rows, DIALECT);
}
