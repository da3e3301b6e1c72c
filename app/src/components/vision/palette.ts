import { GROUND_GREY } from '@ms-monitoring/core/vision/stimulus';
import { PALETTES, type Palette } from '../../constants/palette';

export const grey = (level: number): string => `rgb(${level}, ${level}, ${level})`;

const INK = grey(30);

/** The whole screen keeps close to the chart's grey, so that the eye adapts to the same light at every test. */
export const CHART_PALETTE: Palette = {
  ...PALETTES.light,
  page: grey(GROUND_GREY),
  card: grey(196),
  input: grey(196),
  raised: grey(196),
  track: grey(196),
  outline: grey(90),
  text: INK,
  muted: grey(56),
  accent: INK,
  good: INK,
  bad: INK,
  gold: grey(72),
  goldDeep: grey(60),
  onGold: grey(235),
};
