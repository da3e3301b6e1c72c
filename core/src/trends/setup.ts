import type { Session } from '../session/schema';
import { definitionOf, type SetupPart } from '../tasks';

/** What can differ between two sessions so that their scores no longer compare. */
export type BreakKind = 'method' | SetupPart;
export type Setup = Partial<Record<BreakKind, string | number>>;

export function setupOf(session: Session): Setup {
  return { method: session.methodVersion, ...definitionOf(session.taskType).setup(session) };
}

export function breakBetween(earlier: Setup, later: Setup): BreakKind | undefined {
  return (Object.keys(later) as BreakKind[]).find((kind) => earlier[kind] !== later[kind]);
}
