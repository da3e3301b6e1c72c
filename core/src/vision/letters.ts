export const LETTERS = ['C', 'D', 'H', 'K', 'N', 'O', 'R', 'S', 'V', 'Z'] as const;
export type Letter = (typeof LETTERS)[number];

/** A letter fills a square of this many stroke widths. */
export const GRID_UNITS = 5;

/** Outlines on the 5 x 5 grid. Every stroke is one unit thick, measured across it; holes wind the other way. */
export const LETTER_PATHS: Record<Letter, string> = {
  C: 'M4.949 2A2.5 2.5 0 1 0 4.949 3H3.914A1.5 1.5 0 1 1 3.914 2Z',
  D: 'M0 0H3A2 2 0 0 1 5 2V3A2 2 0 0 1 3 5H0ZM1 1V4H3A1 1 0 0 0 4 3V2A1 1 0 0 0 3 1Z',
  H: 'M0 0H1V2H4V0H5V5H4V3H1V5H0Z',
  K: 'M0 0H1V1.664L3.295 0H5L2.469 1.836L5 5H3.719L1.658 2.424L1 2.9V5H0Z',
  N: 'M0 0H1L4 3.47V0H5V5H4L1 1.53V5H0Z',
  O: 'M0 2.5A2.5 2.5 0 0 1 5 2.5A2.5 2.5 0 0 1 0 2.5ZM1 2.5A1.5 1.5 0 0 0 4 2.5A1.5 1.5 0 0 0 1 2.5Z',
  R: 'M0 0H3.5A1.5 1.5 0 0 1 3.84 2.961L5 5H3.85L2.71 3H1V5H0ZM1 1V2H3.5A0.5 0.5 0 0 0 3.5 1Z',
  S:
    'M5 1.5A1.5 1.5 0 0 0 3.5 0H1.5A1.5 1.5 0 0 0 1.5 3H3.5A0.5 0.5 0 0 1 3.5 4H1.5A0.5 0.5 0 0 1 1 3.5H0' +
    'A1.5 1.5 0 0 0 1.5 5H3.5A1.5 1.5 0 0 0 3.5 2H1.5A0.5 0.5 0 0 1 1.5 1H3.5A0.5 0.5 0 0 1 4 1.5Z',
  V: 'M0 0H1.077L2.5 3.558L3.923 0H5L3 5H2Z',
  Z: 'M0 0H5V1L1.53 4H5V5H0V4L3.47 1H0Z',
};
