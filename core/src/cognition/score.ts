import type { Flag } from '../session/flags';
import type { Outcome } from '../session/lifecycle';
import { median } from '../statistics';
import type { Answer, Round } from './round';
import { COGNITION_DURATION_S, INPUTS, PACE_SPAN_S } from './schema';

const LOW_ACCURACY_UNDER = 0.5;
const LONG_PAUSE_OVER_MS = 10_000;

const correctOf = ({ answers }: Round) => answers.filter(({ correct }) => correct);

const medianResponseMs = (answers: Answer[]) =>
  answers.length > 0 ? Math.round(median(answers.map(({ responseMs }) => responseMs))) : undefined;

function usualInput({ answers }: Round): Answer['input'] {
  const uses = (way: Answer['input']) => answers.filter(({ input }) => input === way).length;
  return INPUTS.reduce((usual, way) => (uses(way) > uses(usual) ? way : usual));
}

function flagsOf(test: Round): Flag[] {
  const { answers, plan } = test;
  const finalPauseMs = plan.durationMs - (answers.at(-1)?.elapsedMs ?? 0);
  const flags: Flag[] = [];
  if (correctOf(test).length < answers.length * LOW_ACCURACY_UNDER) flags.push('lowAccuracy');
  if (Math.max(finalPauseMs, ...answers.map(({ responseMs }) => responseMs)) > LONG_PAUSE_OVER_MS) {
    flags.push('longPause');
  }
  return flags;
}

/** A baseline that was skipped or cut short is left out. It never changes the score or the flags. */
export function scoreCognition(test: Round, baseline?: Round): Outcome<'cognition'> {
  const correct = correctOf(test);
  const correctPer30s = Array.from(
    { length: COGNITION_DURATION_S / PACE_SPAN_S },
    (_, span) => correct.filter(({ elapsedMs }) => Math.floor(elapsedMs / (PACE_SPAN_S * 1000)) === span).length,
  );
  return {
    conditions: { input: usualInput(test) },
    flags: flagsOf(test),
    results: [
      {
        correct: correct.length,
        errors: test.answers.length - correct.length,
        durationS: COGNITION_DURATION_S,
        correctPer30s,
        medianResponseMs: medianResponseMs(correct),
        ...(baseline && {
          baselineCorrect: correctOf(baseline).length,
          baselineMedianResponseMs: medianResponseMs(correctOf(baseline)),
        }),
      },
    ],
  };
}
