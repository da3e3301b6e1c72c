/** How the phone lies: the direction of gravity in its own axes. */
import { clamp, median } from '../statistics';
import { mapTriple, type Triple } from './series';

export type Posture = Triple<number>;

const ALIKE_DEGREES = 30;
/** Pocketing turns a phone by 60 degrees or more; leaning and turning while walking, by under 40. */
const TURNED_OVER_DEGREES = 55;

const dot = (a: Posture, b: Posture) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

function degreesBetween(a: Posture, b: Posture): number {
  const cosine = dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));
  return (Math.acos(clamp(cosine, -1, 1)) * 180) / Math.PI;
}

export const liesAlike = (a: Posture, b: Posture): boolean => degreesBetween(a, b) < ALIKE_DEGREES;

export const usualPosture = (postures: Posture[]): Posture =>
  mapTriple([0, 1, 2] as const, (axis) => median(postures.map((posture) => posture[axis])));

/** Measures from the most unusual posture, which finds the widest pair closely enough without trying every pair. */
export function wasTurnedOver(postures: Posture[]): boolean {
  const usual = usualPosture(postures);
  const extreme = postures.reduce((a, b) => (degreesBetween(b, usual) > degreesBetween(a, usual) ? b : a));
  return postures.some((posture) => degreesBetween(posture, extreme) > TURNED_OVER_DEGREES);
}
