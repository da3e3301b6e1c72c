import { z } from 'zod';

/** The short side of an ID-1 card (ISO/IEC 7810), the size of every bank card. */
export const CARD_SHORT_SIDE_MM = 53.98;

/** Phones draw about 6 points a millimetre; the bounds leave room for tablets and enlarged or shrunken displays. */
const MAX_POINTS_PER_MM = 9;
const MIN_POINTS_PER_MM = { handheld: 3.5, desktop: 1.5 };
const TYPICAL_POINTS_PER_MM = { handheld: 6.2, desktop: 96 / 25.4 };
/** A 4-inch phone is 50 mm wide. */
const NARROWEST_SCREEN_MM = 45;
const NARROWEST_DESKTOP_PT = 700;

/** What changes with display zoom, browser zoom or another screen, but not when the device is turned. */
const displaySchema = z.object({ pixelRatio: z.number().positive(), shortSidePt: z.number().positive() });
export type Display = z.infer<typeof displaySchema>;

export const calibrationSchema = z.object({ pointsPerMm: z.number().positive(), display: displaySchema });
type Calibration = z.infer<typeof calibrationSchema>;

export type CalibrationProblem = 'tooSmall' | 'tooLarge';

const kindOf = ({ shortSidePt }: Display) => (shortSidePt < NARROWEST_DESKTOP_PT ? 'handheld' : 'desktop');

/** Where the adjustment starts. */
export const typicalPointsPerMm = (display: Display): number => TYPICAL_POINTS_PER_MM[kindOf(display)];

/** Says why no real card could measure this on such a screen, or returns null. */
export function calibrationProblem({ pointsPerMm, display }: Calibration): CalibrationProblem | null {
  if (pointsPerMm > Math.min(MAX_POINTS_PER_MM, display.shortSidePt / NARROWEST_SCREEN_MM)) return 'tooLarge';
  return pointsPerMm >= MIN_POINTS_PER_MM[kindOf(display)] ? null : 'tooSmall';
}

/** Null when the screen must be measured: it never was, or the display's scale has changed since. */
export function pointsPerMmOn(display: Display, saved: Calibration | null): number | null {
  const unchanged =
    saved?.display.pixelRatio === display.pixelRatio && saved.display.shortSidePt === display.shortSidePt;
  return unchanged ? saved.pointsPerMm : null;
}
