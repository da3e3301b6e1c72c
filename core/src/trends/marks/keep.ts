import { markKey, rankOf, type Mark } from '../../api/marks';
import type { ReceivedSession } from '../../session/schema';
import { TASK_TYPES } from '../../tasks';
import { inTimeOrder, sameDayTest } from '../timeline';
import { isRetirable, type RaisedMark } from './follow';
import { emptyMarkedTask, markSession, type MarkedTask, type Placed } from './raise';

/** A session with its place in the patient's order of receipt, from 1. */
export type Positioned = ReceivedSession & { position: number };

const placedInTime = (sessions: readonly Positioned[]): Placed[] =>
  inTimeOrder(sessions).map((timed) => ({ ...timed, position: timed.session.position }));

const subjectOf = ({ mark }: RaisedMark) => `${markKey(mark)} ${mark.measureId}`;

function firstOfEach(raised: RaisedMark[], keyOf: (one: RaisedMark) => string): RaisedMark[] {
  const seen = new Set<string>();
  return raised.filter((one) => !seen.has(keyOf(one)) && seen.add(keyOf(one)));
}

/** Whatever has been reviewed, only a subject's last mark can show, or the one before if a retest retires that. */
function pruned(task: MarkedTask): MarkedTask {
  const lastFirst = [...task.raised].sort((a, b) => b.mark.position - a.mark.position || b.at - a.at);
  return {
    ...task,
    raised: firstOfEach(lastFirst, (one) => `${subjectOf(one)} ${isRetirable(one)} ${!one.mark.endedAt}`),
  };
}

function folded(task: MarkedTask, timeline: readonly Placed[], timeZone: string): MarkedTask {
  const isSameDay = sameDayTest(timeZone);
  for (const placed of timeline) markSession(task, placed, isSameDay);
  return task;
}

/** Adds a task's newly received sessions. Null if one was taken before a session that is already in: then rebuild. */
export function continued(task: MarkedTask, sessions: readonly Positioned[], timeZone: string): MarkedTask | null {
  const timeline = placedInTime(sessions);
  const [first, { last }] = [timeline[0], task];
  const isLate = first && last && (first.at < last.at || (first.at === last.at && first.session.id < last.id));
  return isLate ? null : pruned(folded(task, timeline, timeZone));
}

const isSameEvent = (a: RaisedMark, b: RaisedMark) =>
  subjectOf(a) === subjectOf(b) && Date.parse(a.mark.since) <= b.at && Date.parse(b.mark.since) <= a.at;

interface Known {
  /** The sessions up to this position had been read, or reviewed, before. */
  position: number;
  raised: readonly RaisedMark[];
}

/**
 * Reads all of one task's sessions afresh. A mark takes the position of the session that raised it, so what was
 * reviewed stays reviewed. But where an older session raises it only now that a late one has come, it counts as new.
 */
export function rebuilt(sessions: readonly Positioned[], known: Known, timeZone: string): MarkedTask {
  const timeline = placedInTime(sessions);
  const task = folded(emptyMarkedTask(), timeline, timeZone);
  const isKnown = ({ position }: Placed) => position <= known.position;
  const late = timeline.slice(0, timeline.findLastIndex(isKnown) + 1).filter((placed) => !isKnown(placed));
  const lastLate = late.sort((a, b) => a.position - b.position).at(-1);
  const before = lastLate && folded(emptyMarkedTask(), timeline.filter(isKnown), timeZone).raised;

  for (const one of task.raised.filter(({ mark }) => mark.position <= known.position)) {
    const isNews = lastLate && !before?.some((other) => isSameEvent(one, other));
    const kept = known.raised.find((other) => other.at === one.at && isSameEvent(one, other)) ?? one;
    const { position, raisedAt } = isNews ? { ...lastLate, raisedAt: lastLate.session.receivedAt } : kept.mark;
    Object.assign(one.mark, { position, raisedAt });
  }
  return pruned(task);
}

/** What a review up to `reviewedPosition` leaves, most pressing first: one mark of a kind for each task and side. */
export function openMarks(raised: readonly RaisedMark[], reviewedPosition: number): Mark[] {
  const open = raised
    .filter(({ mark }) => mark.position > reviewedPosition)
    .sort((a, b) => rankOf(a.mark) - rankOf(b.mark) || b.sizes - a.sizes || b.at - a.at);
  return firstOfEach(open, ({ mark }) => markKey(mark)).map(({ mark }) => mark);
}

/** The open marks of a patient's sessions, given in order of receipt, when the first so many have been reviewed. */
export function marksOf(sessions: readonly ReceivedSession[], reviewedPosition: number, timeZone: string): Mark[] {
  const positioned = sessions.map((session, index) => ({ ...session, position: index + 1 }));
  const raised = TASK_TYPES.flatMap((taskType) => {
    const ofTask = positioned.filter((session) => session.taskType === taskType);
    return rebuilt(ofTask, { position: reviewedPosition, raised: [] }, timeZone).raised;
  });
  return openMarks(raised, reviewedPosition);
}
