import type { Session } from '../session/schema';

/** What can differ between two sessions so that their scores no longer compare. */
export type BreakKind = 'method' | 'aid' | 'phone' | 'hand' | 'instrument';
export type Setup = Partial<Record<BreakKind, string | number>>;

export function setupOf(session: Session): Setup {
  const method = session.methodVersion;
  switch (session.taskType) {
    case 'walk':
      return { method, aid: session.conditions?.aid };
    case 'dexterity':
      return { method, phone: session.deviceModel, hand: session.conditions?.dominantHand };
    case 'vision':
      return { method, phone: session.deviceModel };
    case 'cognition':
      return { method };
    default:
      return { method, instrument: session.conditions?.instrumentId };
  }
}

export function breakBetween(earlier: Setup, later: Setup): BreakKind | undefined {
  return (Object.keys(later) as BreakKind[]).find((kind) => earlier[kind] !== later[kind]);
}
