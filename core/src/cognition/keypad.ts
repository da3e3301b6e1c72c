export const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export type Digit = (typeof DIGITS)[number];

export const KEYPAD_SIDE = 3;

export interface Point {
  x: number;
  y: number;
}

interface Box extends Point {
  width: number;
  height: number;
}

/** The key under a touch. The gaps between keys belong to the nearest key, so no touch on the keypad is lost. */
export function digitAt(keypad: Box, touch: Point): Digit | undefined {
  const column = Math.floor(((touch.x - keypad.x) / keypad.width) * KEYPAD_SIDE);
  const row = Math.floor(((touch.y - keypad.y) / keypad.height) * KEYPAD_SIDE);
  return column >= 0 && column < KEYPAD_SIDE ? DIGITS[row * KEYPAD_SIDE + column] : undefined;
}
