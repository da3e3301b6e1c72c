import { HAND_DURATION_S, HANDS } from '../dexterity/schema';
import { BUILT_IN_INSTRUMENTS } from '../questionnaire/builtIn';
import { instrumentIdOf, scoreAnswers } from '../questionnaire/instrument';
import { SHAPES, type InstrumentKind } from '../questionnaire/schema';
import type { Random } from '../random';
import { METHOD_VERSIONS } from '../session/lifecycle';
import type { ConditionsOf, RowOf, Session, SessionOf } from '../session/schema';
import { settleSession } from '../session/settle';
import { clamp } from '../statistics';
import { TASKS, type TaskType } from '../tasks';
import { CONTRASTS, EYES } from '../vision/schema';
import { walkPace } from '../walk/rules';

export const SYNTHETIC_PATIENT_ID = '00000000-0000-4000-8000-000000000001';

export function syntheticId(random: Random = Math.random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => Math.floor(random() * 16).toString(16));
}

/** Whole parts that add up to the total, the larger ones first. */
const split = (total: number, parts: number) =>
  Array.from({ length: parts }, (_, index) => Math.floor((total + parts - 1 - index) / parts));

const whole = (value: number, highest: number) => clamp(Math.round(value), 0, highest);

function questionnaireRow<Kind extends InstrumentKind>(kind: Kind, totals: Record<string, number>) {
  const instrument = BUILT_IN_INSTRUMENTS[kind];
  const groups = instrument.items.map(({ subscale }) => (kind === 'mood' && subscale) || 'all');
  const answers = groups.map((group, index) => {
    const size = groups.filter((other) => other === group).length;
    const position = groups.slice(0, index).filter((other) => other === group).length;
    return split(whole(totals[group] ?? 0, size * SHAPES[kind].maxScore), size)[position] ?? 0;
  });
  return { instrument: kind, answers, ...scoreAnswers(instrument, answers) };
}

const questionnaireConditions = (kind: InstrumentKind) => ({
  instrumentId: instrumentIdOf(BUILT_IN_INSTRUMENTS[kind]),
  instrumentName: BUILT_IN_INSTRUMENTS[kind].name,
  validated: false,
});

const CONDITIONS: { [Task in TaskType]: ConditionsOf<Task> } = {
  walk: { aid: 'none', carriedIn: 'frontPocket', heightCm: 170 },
  dexterity: { dominantHand: 'right', pointsPerMm: 6.1 },
  cognition: { input: 'touch' },
  vision: { answeredBy: 'keypad', pointsPerMm: 6.1, linesShown: 11 },
  fatigueQ: questionnaireConditions('fatigue'),
  moodQ: questionnaireConditions('mood'),
};

/** Rows from scores. A score that is left out takes a typical value. */
const ROWS: { [Task in TaskType]: (scores: number[]) => RowOf<Task>[] } = {
  walk: ([score = 210]) => {
    const steps = whole(score, 600);
    const gait = { restS: whole((110 - steps) / 2, 100), regularity: whole(40 + steps / 5, 95) / 100 };
    return [{ steps, ...walkPace(steps, null), durationS: 120, stepsPer30s: split(steps, 4), ...gait }];
  },
  dexterity: ([dominant = 22, nonDominant = dominant * 0.85]) =>
    HANDS.map((hand) => {
      const pinches = whole(hand === 'dominant' ? dominant : nonDominant, 100);
      const timing = pinches > 0 && { meanMs: Math.round((HAND_DURATION_S * 1000) / (pinches + 0.5) - 250) };
      return { hand, pinches, attempts: pinches + 2, drops: 1, medianFingerLagMs: 45, ...timing };
    }),
  cognition: ([score = 50, errors = 2]) => {
    const correct = whole(score, 500);
    const medianResponseMs = Math.round(85_000 / (correct + whole(errors, 500) + 1));
    const baseline = { baselineCorrect: 24, baselineMedianResponseMs: 790 };
    const counts = { correct, errors: whole(errors, 500), correctPer30s: split(correct, 3) };
    return [{ ...counts, durationS: 90, medianResponseMs, ...baseline }];
  },
  vision: (scores) =>
    EYES.flatMap((eye, eyeIndex) =>
      CONTRASTS.map((contrast, index) => {
        const letters = scores[eyeIndex * CONTRASTS.length + index] ?? [51, 32, 22][index] ?? 0;
        return { eye, contrast, correctLetters: whole(letters, 55) };
      }),
    ),
  fatigueQ: ([all = 30]) => [questionnaireRow('fatigue', { all })],
  moodQ: ([subA = 5, subB = 4]) => [questionnaireRow('mood', { subA, subB })],
};

export type SessionOverrides<Task extends TaskType> = Partial<Omit<Session, 'taskType' | 'conditions' | 'results'>> & {
  /**
   * Walking: steps. Dexterity: [dominant, other] pinches. Cognition: [correct, errors]. Vision: the right eye's three
   * contrasts, then the left's. Fatigue: the total. Mood: [subA, subB]. A single number sets the first.
   */
  score?: number | number[];
  conditions?: Partial<ConditionsOf<Task>> | null;
  /** Replaces the rows. Fields that are left out keep those of the generated row in the same place. */
  results?: Partial<SessionOf<Task>['results'][number]>[];
};

/** A completed session with a fresh id. With `status: 'aborted'` it is an attempt with no results. */
export function syntheticSession<Task extends TaskType>(
  taskType: Task,
  { score = [], conditions, results, ...overrides }: SessionOverrides<Task> = {},
): SessionOf<Task> {
  const { id = syntheticId(), status = 'completed' } = overrides;
  const durationMs = TASKS[taskType].minutes * 60_000;
  const startMs = overrides.startedAt
    ? Date.parse(overrides.startedAt)
    : Date.parse(overrides.endedAt ?? '2026-01-05T10:00:00Z') - durationMs;
  const generated: object[] = ROWS[taskType]([score].flat());
  const rows = results?.map((row, index) => ({ ...generated[index], ...row })) ?? generated;
  const aborted = status === 'aborted';
  const session = {
    patientId: SYNTHETIC_PATIENT_ID,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + durationMs).toISOString(),
    reason: aborted ? 'leftScreen' : null,
    appVersion: '1.0.0',
    methodVersion: METHOD_VERSIONS[taskType],
    deviceModel: 'Synthetic phone',
    flags: [],
    context: [],
    ...overrides,
    id,
    status,
    taskType,
    conditions: aborted || conditions === null ? null : { ...CONDITIONS[taskType], ...conditions },
    results: aborted ? [] : rows.map((row) => ({ sessionId: id, ...row })),
  };
  return settleSession(session as unknown as Session) as SessionOf<Task>;
}
