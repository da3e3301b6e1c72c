import type { MeasureId } from '../../../measures';
import type { BreakKind } from '../../../trends/comparable';

export const hands = { left: 'Left hand', right: 'Right hand' } as const;

/** Tells apart the measures of a task in which several are judged. */
export const subjects = {
  lettersFull: '{{series}} at 100% contrast',
  lettersLow: '{{series}} at 2.5% contrast',
  lettersFaint: '{{series}} at 1.25% contrast',
} as const satisfies Partial<Record<MeasureId, string>>;

// Outside `advice` and `covered`, patients and clinicians read the same words. None of them names a cause.
export const findings = {
  percent: '{{percent, number}}%',
  since: { down: '{{subject}} down {{size}} since {{date}}', up: '{{subject}} up {{size}} since {{date}}' },
  on: { down: '{{subject}} was down {{size}} on {{date}}', up: '{{subject}} was up {{size}} on {{date}}' },
  recovered: {
    down: '{{subject}} was down {{size}} from {{date}}, recovered on {{end}}',
    up: '{{subject}} was up {{size}} from {{date}}, recovered on {{end}}',
  },
  over: {
    down: '{{subject}} was down {{size}} from {{date}} to {{end}}',
    up: '{{subject}} was up {{size}} from {{date}} to {{end}}',
  },
  needsHelp: '{{subject}} at {{value}} of {{highest}}, may need support',
  reached: '{{subject}} reached {{value}} of {{highest}}',
  unable_one: '{{subject}}: no score on {{date}}',
  unable_other: '{{subject}}: no score {{count, number}} times in a row from {{date}}',
  skipped_one: '{{subject}} not tested on {{date}}',
  skipped_other: '{{subject}} not tested {{count, number}} times in a row from {{date}}',
  testedAgain: '{{what}}, scored again on {{end}}',
  suspect: '{{subject}}: worth checking again',
  afterBreak: '{{subject}}: lower after a long break',
  returning: '{{subject}}: may be recovering',
  unwell: '{{subject}}: too unwell for the test on {{date}}',
  newAid: 'A new walking aid on {{date}}',
  slipped: { higher: '{{subject}}: lower than at first', lower: '{{subject}}: higher than at first' },
  calm: {
    worse: 'Outside the usual range',
    better: 'Better than the usual range',
    newSetup: 'A change of setup',
    building: 'No usual range yet',
    learning: 'Still learning the test',
    usual: 'In the usual range',
  },
  facts: {
    sentence: '{{text}}.',
    levels: 'From about {{from}} to about {{now}}.',
    hadGone: 'From {{date}} it had gone from about {{from}} to about {{now}}.',
    against: '{{now}}, against about {{from}} before.',
    baseline: 'The first baseline was about {{from}}, and the last few results are about {{now}}.',
    sudden: 'Confirmed on {{date}}, and ongoing.',
    gradual: 'A gradual change, confirmed on {{date}} and ongoing.',
    unconfirmed: 'Not confirmed.',
    repeat: 'It was a repeat on the same day, so it is not on the chart.',
    returning: 'At least one recent result is near the earlier level again.',
    acrossSetup: 'The setup changed too, which may explain a part of this.',
    unvalidated: "What counts as a change here is this app's own choice, and is not validated.",
    unable: 'The test could not be done, or was too short to score.',
    result: '{{value}} on {{date}}.',
    resultInRange: '{{value}} on {{date}}, usually {{range}}.',
    newSetup: 'A different setup can move scores a little, so small differences are not judged yet.',
    practice: 'Scores on this test also rise with practice.',
    practiceFades: 'Practice fades during a break, which may explain this.',
  },
  notValidated: 'Not validated.',
  advice: {
    retest:
      'Please take this test again tomorrow or in the next few days. If you have new or worse symptoms, call your care team now.',
    afterBreak:
      'It can take a try or two to get back into this test, so please take it again in the next few days. If you have new or worse symptoms, call your care team now.',
    talk: 'This can have many causes, so please talk it over with your care team. If you have new or worse symptoms, call them now.',
    tell: 'If this is new for you, please tell your care team now.',
    returning: 'A few more results will show whether this lasts.',
    worse: 'If this keeps happening, tell your care team.',
    building: 'After a few more results, you will see what is usual for you.',
    learning: 'Early results often rise as you get used to the test.',
    usual: 'Small ups and downs are normal.',
  },
  covered: {
    retest: '{{subject}}: worth checking again',
    talk: '{{subject}}: a change worth talking over',
    tell: '{{subject}}: not tested last time',
  },
} as const;

export const checkAgain = {
  title: 'Check again',
  why: 'Another try helps to tell an off day from a real change.',
  by: '{{task}}: please take it again by {{date}}.',
  fromTomorrow: '{{task}}: please take it again tomorrow, or by {{date}}.',
  take: 'Check again: {{task}}',
  call: 'If you have new or worse symptoms, do not wait for a test. Call your care team now.',
} as const;

export const cover = {
  setting: "Don't show me my scores",
  hint: 'Your results are saved and sent as before, but stay covered until you ask. Advice about a change still shows, without figures.',
  title: 'Your scores are covered',
  message: 'You can change this in Profile.',
  show: 'Show my scores',
} as const;

export const comparison = {
  lastTime: 'Last time was on {{date}}.',
  setupDiffers: {
    method: 'The test has been updated since, which can move scores a little.',
    aid: 'The walking aid has changed since, which can move scores a little.',
    phone: 'That was on a different phone, which can move scores a little.',
    hand: 'The other hand went first then, which can move scores a little.',
    input: 'That was answered in a different way, which can move scores a little.',
    instrument: 'The questions were different then.',
  } satisfies Record<BreakKind, string>,
} as const;
