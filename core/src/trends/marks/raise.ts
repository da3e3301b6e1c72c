import { markOf, type Mark, type MarkKind } from '../../api/marks';
import type { ReceivedSession } from '../../session/schema';
import { followedMeasures, setupOf } from '../comparable';
import type { Timed } from '../timeline';
import { LARGE_SIZES, shiftOf, sizesOf, type Shift } from '../verdict';
import {
  emptyWatch,
  isJudged,
  observe,
  wasUnable,
  type Observation,
  type Run,
  type SameDay,
  type TaskWatch,
} from '../watch';

const IN_A_ROW = 2;
/** An aid is new when none of so many earlier walks used it. */
const AID_MEMORY_WALKS = 8;

export interface RaisedMark {
  mark: Mark;
  /** When the session that raised it was taken. */
  at: number;
  /** Its size in meaningful sizes, or 0 if it has none. */
  sizes: number;
}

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

const iso = (at: number) => new Date(at).toISOString();
const shiftFacts = ({ from, now, percent, since, acrossSetup }: Shift) => ({
  from,
  now,
  percent,
  since: iso(since),
  acrossSetup,
});
const runFacts = ({ since, count }: Run) => ({ since: iso(since), count });

export const isRetirable = ({ mark, sizes }: RaisedMark): boolean => mark.kind === 'largeDrop' && sizes < LARGE_SIZES;

/** Brings a series' unended mark up to date with its newest result. False if that retires it. */
function follow(raised: RaisedMark, seen: Observation, at: number): boolean {
  const { mark } = raised;
  const { measure, watch } = seen;
  const episode = watch.state.change?.episode;
  if (mark.kind === 'highMood' || mark.kind === 'sideSkipped') {
    const run = mark.kind === 'highMood' ? watch.high : watch.skipped;
    // A low mood is not over for a clinician because a later form says so.
    if (run) mark.count = run.count;
    else if (mark.kind === 'sideSkipped') mark.endedAt = iso(at);
  } else if (mark.kind === 'largeDrop') {
    if (seen.kind !== 'charted') return true;
    if (seen.verdict.confirmed === 'worse') return false;
    const remaining = shiftOf(measure, { from: mark.from ?? 0, now: seen.value, since: at, acrossSetup: false });
    if (seen.verdict.fall || (remaining.direction === 'worse' && sizesOf(measure, remaining) >= 1)) return true;
    mark.endedAt = iso(at);
    return !isRetirable(raised);
  } else if (episode && iso(episode.since) === mark.since) {
    const shift = episode.recoveredAt === null ? episode : shiftOf(measure, { ...episode, now: episode.furthest });
    Object.assign(mark, shiftFacts(shift), { endedAt: episode.recoveredAt === null ? null : iso(episode.recoveredAt) });
    raised.sizes = sizesOf(measure, shift);
  } else if (mark.kind === 'improved') return false;
  return true;
}

function markSeries(task: MarkedTask, seen: Observation, at: number, raiseAny: Raise): void {
  const { measure, seriesId, watch } = seen;
  const subject = { measureId: measure.id, seriesId, unvalidated: measure.rule.source !== 'published' };
  const raise: Raise = (kind, facts, sizes) => raiseAny(kind, { ...subject, ...facts }, sizes);
  const isUnended = ({ mark }: RaisedMark) =>
    mark.measureId === measure.id && mark.seriesId === seriesId && !mark.endedAt;
  task.raised = task.raised.filter((raised) => !isUnended(raised) || follow(raised, seen, at));

  if (seen.kind === 'skipped') {
    if (watch.skipped?.count === IN_A_ROW) raise('sideSkipped', { ...runFacts(watch.skipped), unvalidated: false });
    return;
  }
  if (watch.high) raise('highMood', { ...runFacts(watch.high), now: seen.value });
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
