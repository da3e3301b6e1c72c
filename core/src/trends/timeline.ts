import { DAY_MS, dayIn } from '../calendar';
import { countsAsDoneAt } from '../schedule';
import type { Session } from '../session/schema';

export interface Timed<Item extends Session = Session> {
  session: Item;
  /** When it counts as done, in epoch milliseconds. */
  at: number;
}

export function inTimeOrder<Item extends Session>(sessions: readonly Item[]): Timed<Item>[] {
  return sessions
    .map((session) => ({ session, at: Date.parse(countsAsDoneAt(session)) }))
    .sort((a, b) => a.at - b.at || (a.session.id < b.session.id ? -1 : 1));
}

const LONGEST_DAY_MS = DAY_MS + 2 * 3_600_000;

/** Looking up a day in a zone is slow, so it is done only for close instants, and once for each. */
export function sameDayTest(timeZone: string): (a: number, b: number) => boolean {
  const days = new Map<number, string>();
  const dayOf = (at: number) => days.get(at) ?? days.set(at, dayIn(timeZone, at)).get(at);
  return (a, b) => Math.abs(a - b) < LONGEST_DAY_MS && dayOf(a) === dayOf(b);
}
