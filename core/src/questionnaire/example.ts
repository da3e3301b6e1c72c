import { splitEvenly, wholeUpTo } from '../task/rows';
import { BUILT_IN_INSTRUMENTS } from './builtIn';
import { instrumentIdOf, scoreAnswers } from './instrument';
import { SHAPES, type InstrumentKind, type QuestionnaireConditions } from './schema';

export const exampleConditions = (kind: InstrumentKind): QuestionnaireConditions => ({
  instrumentId: instrumentIdOf(BUILT_IN_INSTRUMENTS[kind]),
  instrumentName: BUILT_IN_INSTRUMENTS[kind].name,
  validated: false,
});

/** Answers to the built-in items that add up to the given total of each series. */
export function exampleResponse<Kind extends InstrumentKind>(kind: Kind, totals: Record<string, number>) {
  const instrument = BUILT_IN_INSTRUMENTS[kind];
  const groups = instrument.items.map(({ subscale }) => (subscale && subscale in totals ? subscale : 'all'));
  const answers = groups.map((group, index) => {
    const size = groups.filter((other) => other === group).length;
    const position = groups.slice(0, index).filter((other) => other === group).length;
    return splitEvenly(wholeUpTo(totals[group] ?? 0, size * SHAPES[kind].maxScore), size)[position] ?? 0;
  });
  return { instrument: kind, answers, ...scoreAnswers(instrument, answers) };
}
