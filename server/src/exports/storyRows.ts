import { correctedIds, type ReceivedEvent } from '@ms-monitoring/core/reports/event';
import { takenBackIds, type ReceivedReport } from '@ms-monitoring/core/reports/report';
import type { PatientRecord } from './record';
import { eventName, reportName, symptomCode } from './storyTerms';

/** A name that holds the list's separator must not pass for further pairs. */
const pairs = (fields: object) =>
  Object.entries(fields)
    .flatMap(([name, value]) => (value === null ? [] : [`${name}=${String(value).replaceAll('|', '/')}`]))
    .join(' | ');

function answersOf(report: ReceivedReport): object {
  if (report.kind !== 'change') return report.kind === 'takenBack' ? { reportId: report.reportId } : {};
  const { symptoms, isNew, triggers, callBack } = report;
  return { symptoms: symptoms.map(symptomCode), isNew, triggers: triggers && (triggers.join() || 'none'), callBack };
}

const fieldsOf = ({ patientId, kind, receivedAt, ...fields }: ReceivedEvent): object => fields;

/** Reports and events in the columns of results. None fills `value`, so no chart or mean of it takes them in. */
export function storyRows({ reports, events }: PatientRecord, local: (instant: string) => string) {
  const [takenBack, corrected] = [takenBackIds(reports), correctedIds(events)];
  const shared = ({ id, kind, receivedAt }: ReceivedReport | ReceivedEvent, withdrawn: Set<string | null>) => ({
    status: withdrawn.has(id) ? 'withdrawn' : 'current',
    measure: kind,
    received_at: local(receivedAt),
  });
  return [
    ...reports.map((report) => ({
      ...shared(report, takenBack),
      task: 'report',
      date: report.kind === 'change' ? report.since : local(report.madeAt).slice(0, 10),
      description: reportName(report),
      conditions: pairs({ id: report.id, ...answersOf(report) }),
      started_at: local(report.madeAt),
    })),
    ...events.map((event) => ({
      ...shared(event, corrected),
      task: 'event',
      date: 'day' in event ? event.day : local(event.receivedAt).slice(0, 10),
      description: eventName(event),
      conditions: pairs(fieldsOf(event)),
    })),
  ];
}
