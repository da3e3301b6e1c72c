/** Millimetres from the board's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** The same on every device, and small enough for a 4-inch phone. Fingers may also land outside it. */
export const BOARD_MM = { width: 46, height: 68 };
export const TARGET_RADIUS_MM = 8;
export const GOAL_RADIUS_MM = 12;
export const GOAL_DISTANCE_MM = 35;
/** Fingers land at least this far from the target's centre, and let go of it by opening this far again. */
export const OPEN_RADIUS_MM = 16;
export const GRIP_RADIUS_MM = 11;

export function distanceMm(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function midpoint(a: Point, b: Point): Point {
  'worklet';
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** More than a right angle apart, seen from the centre. */
export function onOppositeSides(centre: Point, a: Point, b: Point): boolean {
  'worklet';
  return (a.x - centre.x) * (b.x - centre.x) + (a.y - centre.y) * (b.y - centre.y) < 0;
}
