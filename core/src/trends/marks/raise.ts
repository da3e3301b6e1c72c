import { markOf, type Mark, type MarkKind } from '../../api/marks';
import { wasUnable } from '../../session/flags';
import type { ReceivedSession } from '../../session/schema';
import { followedMeasures, setupOf } from '../comparable';
import type { Timed } from '../timeline';
import { sizesOf } from '../verdict';
import { emptyWatch, isJudged, observe, type Observation, type Run, type SameDay, type TaskWatch } from '../watch';
import { follow, iso, shiftFacts, type RaisedMark } from './follow';

const IN_A_ROW = 2;
/** An aid is new when none of so many earlier walks used it. */
const AID_MEMORY_WALKS = 8;

/** One task's watch with the marks that it has raised, reviewed or not. It is plain JSON. */
export interface MarkedTask extends TaskWatch {
  /** The newest session by time. Only a later one can be added. */
  last: { at: number; id: string } | null;
  aids: (string | number)[];
  raised: RaisedMark[];
}

export const emptyMarkedTask = (): MarkedTask => ({ ...emptyWatch(), last: null, aids: [], raised: [] });

/** `position` is the session's place in the order of receipt, from 1. */
export type Placed = Timed<ReceivedSession> & { position: number };
type Raise = (kind: MarkKind, facts?: Partial<Mark>, sizes?: number) => void;

const runFacts = ({ since, count }: Run) => ({ since: iso(since), count });

function markSeries(task: MarkedTask, seen: Observation, at: number, raiseAny: Raise): void {
  const { measure, seriesId, watch } = seen;
  const subject = { measureId: measure.id, seriesId, unvalidated: measure.rule.source !== 'published' };
  const raise: Raise = (kind, facts, sizes) => raiseAny(kind, { ...subject, ...facts }, sizes);
  const isUnended = ({ mark }: RaisedMark) =>
    mark.measureId === measure.id && mark.seriesId === seriesId && !mark.endedAt;
  task.raised = task.raised.filter((raised) => !isUnended(raised) || follow(raised, seen, at));

  if (seen.kind === 'skipped') {
    const { skipped } = watch;
    const isTold = task.raised.some((raised) => isUnended(raised) && raised.mark.kind === 'sideSkipped');
    if (skipped && !isTold && (skipped.isForGood || skipped.count >= IN_A_ROW)) {
      raise('sideSkipped', { ...runFacts(skipped), unvalidated: false });
    }
    return;
  }
  if (watch.high && seen.value >= (measure.rule.helpFrom ?? 0))
    raise('highMood', { ...runFacts(watch.high), now: seen.value });
  const { confirmed, marked, fall } = seen.verdict ?? {};
  const shift = confirmed ? watch.state.change?.episode : marked && fall;
  const kind = confirmed ? ({ worse: 'confirmedChange', better: 'improved' } as const)[confirmed] : 'largeDrop';
  if (shift) raise(kind, shiftFacts(shift), sizesOf(measure, shift));
}

function markAttempts(task: MarkedTask, { session, at }: Placed, raise: Raise): void {
  if (session.reason === 'unwell') raise('unwell');
  // A run that goes on is raised anew, so that one review does not silence it for good.
  if (wasUnable(session) && task.unable && task.unable.count % IN_A_ROW === 0) {
    raise('repeatedlyUnable', runFacts(task.unable));
  }
  for (const { mark } of task.raised) {
    if (mark.kind !== 'repeatedlyUnable' || mark.endedAt) continue;
    if (task.unable) mark.count = task.unable.count;
    else mark.endedAt = iso(at);
  }
}

function markAid(task: MarkedTask, { session }: Placed, raise: Raise): void {
  const { aid } = setupOf(session);
  if (aid === undefined) return;
  if (aid !== 'none' && task.aids.length > 0 && !task.aids.includes(aid)) raise('newAid');
  task.aids = [...task.aids, aid].slice(-AID_MEMORY_WALKS);
}

/** Takes in a task's next session, in order of time. */
export function markSession(task: MarkedTask, placed: Placed, isSameDay: SameDay): void {
  const { session, at, position } = placed;
  const { taskType, receivedAt } = session;
  const raise: Raise = (kind, facts, sizes = 0) => {
    const mark = markOf({ kind, taskType, since: iso(at), position, raisedAt: receivedAt, ...facts });
    task.raised.push({ mark, at, sizes });
  };
  const judged = followedMeasures(taskType).filter(isJudged);
  for (const seen of observe(task, placed, isSameDay, judged)) markSeries(task, seen, at, raise);
  markAttempts(task, placed, raise);
  markAid(task, placed, raise);
  task.last = { at, id: session.id };
}
