import type { Side, Symptom, Trigger } from '@ms-monitoring/core/reports/report';

// Patients and clinicians both read these, so they address neither.
export const symptoms = {
  names: {
    sight: 'Sight',
    weakness: 'Weakness',
    numbness: 'Numbness',
    balance: 'Balance',
    bladderBowel: 'Bladder or bowel',
    spasmsPain: 'Spasms or pain',
    fatigue: 'Fatigue',
    thinkingSpeech: 'Thinking or speech',
    fall: 'A fall',
    other: 'Other',
  } satisfies Record<Symptom, string>,
  sides: { left: 'Left', right: 'Right', both: 'Both' } satisfies Record<Side, string>,
  onSide: { left: '{{symptom}} (left)', right: '{{symptom}} (right)', both: '{{symptom}} (both sides)' },
  triggers: { fever: 'Fever', infection: 'Infection', heat: 'Heat' } satisfies Record<Trigger, string>,
  newSince: 'New, since {{date}}.',
  knownSince: 'Had before; this time since {{date}}.',
  withTriggers: 'At the same time: {{triggers}}.',
  noTriggers: 'No fever, infection or heat.',
  triggersUnknown: 'Fever, infection or heat: not answered.',
  quoted: '“{{text}}”',
} as const;

export const reports = {
  fromPatient: 'Reported by the patient',
  noneReceived: 'No report of a change has been received.',
  unreviewed: 'Not yet reviewed',
  takenBackByPatient: 'Taken back by the patient',
  callBack: 'Call back on {{number}}',
  questions: 'Questions for the next visit',
} as const;
