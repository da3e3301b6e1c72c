import type {
  Provenance,
  QuestionnaireResponseItem,
  QuestionnaireResponseItemAnswer,
  Resource,
} from '@medplum/fhirtypes';
import type { Day } from '@ms-monitoring/core/calendar';
import { correctedIds, currentEvents, type CareEvent, type ReceivedEvent } from '@ms-monitoring/core/reports/event';
import { takenBackIds, type ReportOf } from '@ms-monitoring/core/reports/report';
import { treatmentSpans } from '@ms-monitoring/core/reports/treatments';
import { CATEGORY, HL7, localCoding, UCUM } from './fhirCodes';
import type { PatientRecord } from './record';
import { eventName, symptomCode, symptomName } from './storyTerms';

const IN_ERROR = 'entered-in-error';

const about = ({ id, patientId }: { id: string; patientId: string }) => ({
  id,
  subject: { reference: `Patient/${patientId}` },
});

function itemsOf(report: ReportOf<'change' | 'question'>, base: string): QuestionnaireResponseItem[] {
  const item = (linkId: string, text: string, answer: QuestionnaireResponseItemAnswer[]) =>
    answer.length > 0 ? [{ linkId, text, answer }] : [];
  const typed = (valueString: string | null) => (valueString ? [{ valueString }] : []);
  const coded = (system: string, code: string, display = code) => ({
    valueCoding: { ...localCoding(base, system, code), display },
  });
  if (report.kind === 'question') return item('question', 'A question for the next visit', typed(report.text));
  const triggers = report.triggers?.length === 0 ? ['none'] : (report.triggers ?? []);
  const symptoms = report.symptoms.map((one) => coded('symptom', symptomCode(one), symptomName(one)));
  return [
    ...item('symptoms', 'What has changed?', symptoms),
    ...item('since', 'Since when?', [{ valueDate: report.since }]),
    ...item('isNew', 'Is it new?', [{ valueBoolean: report.isNew }]),
    ...item(
      'triggers',
      'Any fever, infection or heat?',
      triggers.map((one) => coded('trigger', one)),
    ),
    ...item('note', 'Note', typed(report.note)),
    ...item('callBack', 'A number to call back on', typed(report.callBack)),
  ];
}

/** `stop` is the end of the span that the event opens: null while it goes on. */
function eventResource(event: CareEvent, base: string, isWithdrawn: boolean, stop?: Day | null): Resource {
  const status = <Status>(otherwise: Status) => (isWithdrawn ? IN_ERROR : otherwise);
  const common = { ...about(event), identifier: [{ system: `${base}/identifier/event`, value: event.id }] };
  const medication = (text: string) =>
    ({ resourceType: 'MedicationStatement', ...common, medicationCodeableConcept: { text } }) as const;
  const { day } = event;
  switch (event.kind) {
    case 'treatmentStarted': {
      const state = stop === undefined ? 'unknown' : stop ? 'stopped' : 'active';
      return {
        ...medication(event.name),
        status: status(state),
        effectivePeriod: { start: day, end: stop ?? undefined },
      };
    }
    case 'treatmentStopped':
      return { ...medication(event.name), status: status('stopped'), effectivePeriod: { end: day } };
    case 'steroidCourse':
      return {
        ...medication(eventName(event)),
        status: status('unknown'),
        effectivePeriod: { start: day, end: event.lastDay ?? undefined },
      };
    case 'visit': {
      const unknown = { system: `${HL7}/v3-NullFlavor`, code: 'UNK' };
      return {
        resourceType: 'Encounter',
        ...common,
        status: status('finished'),
        class: unknown,
        period: { start: day, end: day },
      };
    }
    case 'edss':
      return {
        resourceType: 'Observation',
        ...common,
        status: status('final'),
        category: [{ coding: [{ system: CATEGORY, code: 'exam' }] }],
        code: { coding: [localCoding(base, 'measure', 'edss')], text: 'Expanded Disability Status Scale' },
        effectivePeriod: { start: day, end: day },
        valueQuantity: { value: event.score, unit: 'score', system: UCUM, code: '{score}' },
      };
    case 'episode':
      return {
        resourceType: 'Condition',
        ...common,
        verificationStatus: { coding: [{ system: `${HL7}/condition-ver-status`, code: status('confirmed') }] },
        code: { coding: [localCoding(base, 'episode', event.judgement)], text: eventName(event) },
        onsetDateTime: day,
      };
  }
}

/** Reports, events, and for each entry of an event who made it and what it replaced. */
export function storyResources({ reports, events }: PatientRecord, base: string): Resource[] {
  const [takenBack, corrected] = [takenBackIds(reports), correctedIds(events)];
  const responses = reports
    .filter((report) => report.kind !== 'takenBack')
    .map((report): Resource => ({
      resourceType: 'QuestionnaireResponse',
      ...about(report),
      identifier: { system: `${base}/identifier/report`, value: report.id },
      status: takenBack.has(report.id) ? IN_ERROR : 'completed',
      authored: report.madeAt,
      source: about(report).subject,
      item: itemsOf(report, base),
    }));

  const stops = treatmentSpans(currentEvents(events));
  const resources = new Map<string | null, Resource>();
  for (const event of events.filter((entry) => entry.kind !== 'removed')) {
    resources.set(event.id, eventResource(event, base, corrected.has(event.id), stops.get(event.id)));
  }
  const referenceTo = (id: string | null) => ({ reference: `${resources.get(id)?.resourceType}/${id}` });
  const provenance = ({ id, kind, corrects, receivedAt, authorName }: ReceivedEvent): Provenance => ({
    resourceType: 'Provenance',
    id,
    target: [referenceTo(kind === 'removed' ? corrects : id)],
    recorded: receivedAt,
    agent: [{ who: { display: authorName } }],
    entity: corrects ? [{ role: kind === 'removed' ? 'removal' : 'revision', what: referenceTo(corrects) }] : undefined,
  });
  return [...responses, ...resources.values(), ...events.map(provenance)];
}
