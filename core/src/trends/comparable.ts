import { measuresOf, type Measure, type Series } from '../measures';
import type { Session } from '../session/schema';
import { SIDES } from '../task/sides';
import { definitionOf, TASK_TYPES, type SetupPart, type TaskType } from '../tasks';
import { inTimeOrder } from './timeline';

/** What can differ between two sessions, so that their scores may differ a little too. */
export type BreakKind = 'method' | SetupPart;
type Setup = Partial<Record<BreakKind, string | number>>;

export const setupOf = (session: Session): Setup => ({
  ...definitionOf(session.taskType).setup(session),
  method: session.methodVersion,
});

export const setupKeyOf = (session: Session): string => Object.values(setupOf(session)).join('|');

/** The first part of the setup that differs. */
export function setupChange(earlier: Session, later: Session): BreakKind | undefined {
  const [before, after] = [setupOf(earlier), setupOf(later)];
  return (Object.keys(after) as BreakKind[]).find((kind) => before[kind] !== after[kind]);
}

/** Scores compare, with care across a change of setup, exactly when they share this. Instruments never do. */
export const scaleOf = (session: Session): string => `${session.taskType} ${setupOf(session).instrument ?? ''}`;

/** The completed session that a result's arrow compares it with. */
export function previousComparable(sessions: readonly Session[], current: Session): Session | undefined {
  const others = sessions.filter(
    (session) => session.id !== current.id && session.status === 'completed' && scaleOf(session) === scaleOf(current),
  );
  const timeline = inTimeOrder([...others, current]);
  return timeline[timeline.findIndex(({ session }) => session === current) - 1]?.session;
}

function bySide(measure: Measure): Measure {
  const { seriesOnSide } = definitionOf(measure.taskType);
  if (!seriesOnSide) return measure;
  const series = SIDES.map((side): Series => ({
    id: side,
    read: (session) => measure.series.find(({ id }) => id === seriesOnSide(side, session.conditions))?.read(session),
  }));
  return { ...measure, series };
}

const FOLLOWED = new Map(
  TASK_TYPES.map((taskType) => {
    const leads = ({ id }: Measure) => Number(id === definitionOf(taskType).leadMeasure);
    const measures = measuresOf(taskType).map(bySide);
    return [taskType, measures.sort((a, b) => leads(b) - leads(a))];
  }),
);

/** A task's measures as they are compared over time: the lead first, and hands as left and right. */
export const followedMeasures = (taskType: TaskType): Measure[] => FOLLOWED.get(taskType) ?? [];
