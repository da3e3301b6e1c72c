import type { Mark } from '../api/marks';
import { measuresOf } from '../measures';
import { suggestsHelp } from '../questionnaire/schema';
import { isUnableReason } from '../session/flags';
import { isSessionOf, type Session } from '../session/schema';
import { type TaskType } from '../tasks';
import { inTimeOrder, type Timed } from './timeline';
import { taskTrends } from './trend';

const UNABLE_IN_A_ROW = 2;
/** An aid is new when none of so many earlier walks used it. */
const AID_MEMORY_WALKS = 8;

/** Something to tell a clinician. Two events of one subject that overlap in time are the same event. */
export interface AttentionEvent extends Pick<Mark, 'taskType'> {
  kind: 'highMood' | 'confirmedChange' | 'largeDrop' | 'repeatedlyUnable' | 'newAid';
  subject: string;
  from: number;
  to: number;
}
type Found = Omit<AttentionEvent, 'taskType'>;

const moment = (kind: Found['kind'], subject: string, at: number): Found => ({ kind, subject, from: at, to: at });

export const wasUnable = ({ reason }: Session): boolean => isUnableReason(reason) || reason === 'tooFewSteps';

function changesAndDrops(taskType: TaskType, sessions: Session[], timeZone: string): Found[] {
  const judged = measuresOf(taskType).filter(({ realChange }) => realChange);
  return taskTrends(taskType, sessions, timeZone, judged).flatMap(({ measure, series }) =>
    series.flatMap(({ id, points, changes }) => {
      const subject = `${measure.id} ${id}`;
      const confirmed = changes.map(({ direction, startedAt, confirmedAt }): Found => {
        return { kind: 'confirmedChange', subject: `${subject} ${direction}`, from: startedAt, to: confirmedAt };
      });
      const drops = points
        .filter(({ standing, at }) => standing === 'largeDrop' && !confirmed.some((c) => c.from <= at && at <= c.to))
        .map(({ at }) => moment('largeDrop', subject, at));
      return [...confirmed, ...drops];
    }),
  );
}

/** The times at which a test could not be done, split at each result. The last run is the one since the newest result. */
export function unableRuns(timeline: readonly Timed[]): number[][] {
  const streaks: number[][] = [[]];
  for (const { session, at } of timeline) {
    if (wasUnable(session)) streaks.at(-1)?.push(at);
    else if (session.status === 'completed') streaks.push([]);
  }
  return streaks;
}

function unableStreaks(timeline: Timed[]): Found[] {
  return unableRuns(timeline)
    .filter((streak) => streak.length >= UNABLE_IN_A_ROW)
    .map((streak) => ({
      kind: 'repeatedlyUnable',
      // A streak that goes on becomes a new event, so that one review does not silence it for good.
      subject: String(Math.floor(streak.length / UNABLE_IN_A_ROW)),
      from: Math.min(...streak),
      to: Math.max(...streak),
    }));
}

function newAids(timeline: Timed[]): Found[] {
  const walks = timeline.flatMap(({ session, at }) =>
    isSessionOf('walk', session) && session.conditions ? [{ aid: session.conditions.aid, at }] : [],
  );
  return walks
    .filter(({ aid }, index) => {
      const earlier = walks.slice(Math.max(0, index - AID_MEMORY_WALKS), index);
      return aid !== 'none' && earlier.length > 0 && earlier.every((walk) => walk.aid !== aid);
    })
    .map(({ aid, at }) => moment('newAid', aid, at));
}

function highMoods(timeline: Timed[]): Found[] {
  const isHigh = (session: Session) => isSessionOf('moodQ', session) && session.results.some(suggestsHelp);
  return timeline.filter(({ session }) => isHigh(session)).map(({ session, at }) => moment('highMood', session.id, at));
}

export function attentionEvents(taskType: TaskType, sessions: readonly Session[], timeZone: string): AttentionEvent[] {
  const ofTask = sessions.filter((session) => session.taskType === taskType);
  const timeline = inTimeOrder(ofTask);
  return [
    ...changesAndDrops(taskType, ofTask, timeZone),
    ...unableStreaks(timeline),
    ...newAids(timeline),
    ...highMoods(timeline),
  ].map((event) => ({ ...event, taskType }));
}
