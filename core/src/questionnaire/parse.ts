import type { z } from 'zod';
import { BUILT_IN_ID_PREFIX } from './builtIn';
import { instrumentSchema, type Instrument } from './instrument';
import { SHAPES, type InstrumentKind } from './schema';

type Item = Instrument['items'][number];

/** Its message names the place in the file, counting items and options from 1. */
export class InstrumentError extends Error {
  override name = 'InstrumentError';
}

function placeOf(path: z.core.$ZodIssue['path']): string {
  const place = path
    .map((part) => (typeof part === 'number' ? part + 1 : String(part)))
    .join(', ')
    .replace(/^items, /, 'Item ')
    .replace('options, ', 'option ');
  return place || 'The file';
}

const firstRepeat = (texts: string[]): number =>
  texts.map((text) => text.toLowerCase()).findIndex((text, index, all) => all.indexOf(text) < index);

function itemProblem({ options, subscale }: Item, kind: InstrumentKind): string | null {
  const rising = Array.from({ length: SHAPES[kind].maxScore + 1 }, (_, score) => score);
  const scores = options.map(({ score }) => score).join(', ');
  if (scores !== rising.join(', ') && scores !== [...rising].reverse().join(', ')) {
    return `its options must score ${rising.join(', ')}, in this order or reversed, but score ${scores || 'nothing'}`;
  }
  const repeat = firstRepeat(options.map(({ label }) => label));
  if (repeat >= 0) return `option ${repeat + 1} repeats the label of an earlier option`;
  if (kind === 'mood' && !subscale) return 'it needs a subscale, "subA" (anxiety) or "subB" (depression)';
  if (kind === 'fatigue' && subscale) return 'a fatigue item takes no subscale';
  return null;
}

function shapeProblem({ id, kind, items }: Instrument): string | null {
  if (id.startsWith(BUILT_IN_ID_PREFIX)) return `id: ids that start with "${BUILT_IN_ID_PREFIX}" are reserved`;
  const expected = SHAPES[kind].items;
  if (items.length !== expected) return `items: a ${kind} questionnaire has ${expected} items, not ${items.length}`;

  for (const [index, item] of items.entries()) {
    const problem = itemProblem(item, kind);
    if (problem) return `Item ${index + 1}: ${problem}`;
  }
  const repeat = firstRepeat(items.map(({ text }) => text));
  if (repeat >= 0) return `Item ${repeat + 1}: it repeats the text of an earlier item`;

  for (const subscale of ['subA', 'subB']) {
    const numbers = items.flatMap((item, index) => (item.subscale === subscale ? [index + 1] : []));
    if (numbers.length > expected / 2) {
      return `Items ${numbers.join(', ')}: these ${numbers.length} are in ${subscale}, but each subscale has ${expected / 2}`;
    }
  }
  return null;
}

/** Reads the parsed JSON of a facility's instrument file, or throws an `InstrumentError`. */
export function parseInstrument(json: unknown): Instrument {
  const { data, error } = instrumentSchema.safeParse(json);
  if (error) {
    throw new InstrumentError(error.issues.map(({ path, message }) => `${placeOf(path)}: ${message}`)[0]);
  }
  const problem = shapeProblem(data);
  if (problem) throw new InstrumentError(problem);
  return data;
}
