/** After an answer every key is ignored for this long: nobody reads and answers again sooner. */
export const ANY_KEY_GUARD_MS = 200;
/** The same key waits longer than a beat of 3 Hz tremor. No right answer comes twice running, so none is lost. */
export const SAME_KEY_GUARD_MS = 350;

/** About a centimetre, which a 5 mm tremor spans from one side to the other. */
const SAME_PLACE_PT = 60;

/** Where a finger met or left the screen, in points, and when, on a monotonic clock. */
export interface Contact {
  x: number;
  y: number;
  atMs: number;
}

/** A finger that comes down again within one beat of tremor, near where it lifted, has not chosen anything new. */
export const isSameTouch = (lifted: Contact, landed: Contact): boolean =>
  landed.atMs - lifted.atMs < SAME_KEY_GUARD_MS &&
  Math.hypot(landed.x - lifted.x, landed.y - lifted.y) <= SAME_PLACE_PT;
