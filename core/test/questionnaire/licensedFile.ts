import type { Instrument } from '../../src/questionnaire/instrument';
import { SHAPES, type InstrumentKind } from '../../src/questionnaire/schema';

/** A synthetic facility file. Every second item lists its options from the highest score down. */
export function licensedFile(kind: InstrumentKind): Instrument {
  const { items, maxScore } = SHAPES[kind];
  const options = () => Array.from({ length: maxScore + 1 }, (_, score) => ({ label: `Worth ${score}`, score }));
  return {
    id: `synthetic-${kind}`,
    version: '2.0',
    kind,
    name: `Synthetic ${kind} scale`,
    language: 'en',
    rightsHolder: 'Synthetic rights holder',
    validated: true,
    instructions: 'Choose one answer.',
    items: Array.from({ length: items }, (_, index) => ({
      text: `Synthetic statement ${index + 1}`,
      ...(kind === 'mood' && { subscale: index % 2 ? ('subB' as const) : ('subA' as const) }),
      options: index % 2 ? options().reverse() : options(),
    })),
  };
}
