import { distanceMm, GRIP_RADIUS_MM, OPEN_RADIUS_MM, type Point } from './geometry';

const LIFT_FORGIVEN_MS = 150;
/** A touch this near to a finger that has just lifted is that finger coming back. */
const RETURN_RADIUS_MM = 15;
/** The least that any pinch closes by, and more than a 2 mm tremor swings. */
const CLOSING_MM = OPEN_RADIUS_MM - GRIP_RADIUS_MM;

/** A point of contact. Platforms give its id to another touch as soon as it lifts. */
export interface Touch extends Point {
  id: number;
}

/** A finger followed across short lifts. */
export interface Finger {
  touchId: number;
  at: Point;
  landedAt: Point;
  landedMs: number;
  liftedMs: number | null;
  /** `closing` has moved in on the target. `spent` was down when a pinch ended, and must lift before it counts again. */
  role: 'landed' | 'closing' | 'holding' | 'spent';
}

export function isGone({ liftedMs }: Finger, nowMs: number): boolean {
  'worklet';
  return liftedMs !== null && nowMs - liftedMs > LIFT_FORGIVEN_MS;
}

function moveOrLift(fingers: Finger[], touches: Touch[], nowMs: number): Finger[] {
  'worklet';
  const moved = fingers.map((finger) => {
    if (finger.liftedMs !== null) return finger;
    const touch = touches.find(({ id }) => id === finger.touchId);
    return touch ? { ...finger, at: { x: touch.x, y: touch.y } } : { ...finger, liftedMs: nowMs };
  });

  // A holding finger that is in the air travels with its partner, so a short lift does not slow the target.
  const partner = moved.findIndex(({ role, liftedMs }) => role === 'holding' && liftedMs === null);
  const from = fingers[partner]?.at;
  const to = moved[partner]?.at;
  return moved
    .filter(({ role, liftedMs }) => role !== 'spent' || liftedMs === null)
    .map((finger) =>
      from && to && finger.role === 'holding' && finger.liftedMs !== null
        ? { ...finger, at: { x: finger.at.x + to.x - from.x, y: finger.at.y + to.y - from.y } }
        : finger,
    );
}

function land(fingers: Finger[], { id, x, y }: Touch, target: Point, nowMs: number): Finger[] {
  'worklet';
  if (fingers.some(({ touchId, liftedMs }) => touchId === id && liftedMs === null)) return fingers;
  const at = { x, y };
  const returning = fingers
    .filter((finger) => finger.liftedMs !== null && distanceMm(finger.at, at) <= RETURN_RADIUS_MM)
    .sort((a, b) => distanceMm(a.at, at) - distanceMm(b.at, at))[0];
  if (!returning)
    return [...fingers, { touchId: id, at, landedAt: at, landedMs: nowMs, liftedMs: null, role: 'landed' }];

  // A quick second try from further out is a better start, not a bounce.
  const landedAt = distanceMm(at, target) > distanceMm(returning.landedAt, target) ? at : returning.landedAt;
  return fingers.map((finger) =>
    finger === returning ? { ...finger, touchId: id, at, landedAt, liftedMs: null } : finger,
  );
}

/** The fingers once `touches` are all that is on the screen. */
export function followFingers(fingers: Finger[], touches: Touch[], target: Point, nowMs: number): Finger[] {
  'worklet';
  return touches
    .reduce((known, touch) => land(known, touch, target, nowMs), moveOrLift(fingers, touches, nowMs))
    .map((finger) =>
      finger.role === 'landed' && distanceMm(finger.landedAt, target) - distanceMm(finger.at, target) >= CLOSING_MM
        ? { ...finger, role: 'closing' }
        : finger,
    );
}
