import type { Judgement, ReceivedEvent } from '@ms-monitoring/core/reports/event';
import type { Report, ReportOf, Symptom } from '@ms-monitoring/core/reports/report';

const SYMPTOM_NAMES: Record<Symptom, string> = {
  sight: 'sight',
  weakness: 'weakness',
  numbness: 'numbness',
  balance: 'balance',
  bladderBowel: 'bladder or bowel',
  spasmsPain: 'spasms or pain',
  fatigue: 'fatigue',
  thinkingSpeech: 'thinking or speech',
  fall: 'a fall',
  other: 'other',
};

const JUDGEMENT_NAMES: Record<Judgement, string> = {
  relapse: 'Relapse',
  pseudoRelapse: 'Pseudo-relapse',
  progression: 'Progression',
};

type SymptomOnSide = ReportOf<'change'>['symptoms'][number];

export const symptomCode = ({ symptom, side }: SymptomOnSide): string => (side ? `${symptom}-${side}` : symptom);

export const symptomName = ({ symptom, side }: SymptomOnSide): string =>
  SYMPTOM_NAMES[symptom] + (side ? ` (${side})` : '');

export function reportName(report: Report): string {
  if (report.kind === 'takenBack') return 'The patient took back a report';
  if (report.kind === 'question') return `Question for the next visit: ${report.text}`;
  const name = `Change reported by the patient: ${report.symptoms.map(symptomName).join(', ')}`;
  return report.note ? `${name}. Note: ${report.note}` : name;
}

export function eventName(event: ReceivedEvent): string {
  switch (event.kind) {
    case 'treatmentStarted':
      return `Treatment started: ${event.name}`;
    case 'treatmentStopped':
      return `Treatment stopped: ${event.name}`;
    case 'steroidCourse':
      return 'Steroid course';
    case 'visit':
      return 'Visit';
    case 'edss':
      return `EDSS ${event.score.toFixed(1)}`;
    case 'episode':
      return JUDGEMENT_NAMES[event.judgement];
    case 'removed':
      return 'An event was removed as entered in error';
  }
}
