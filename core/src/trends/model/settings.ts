/** Raise it whenever a verdict, a mark or the shape of the state could differ: servers then rebuild what they store. */
export const MODEL_VERSION = 1;

/** What all measures share. Distances are in meaningful sizes. `npm run replay` shows their effect on real series. */
export const MODEL = {
  /** The SD by which a true level wanders in a week. */
  drift: 0.04,
  /** The share of the remaining practice gain that each result brings. */
  practiceRate: 0.12,
  /** After a break of more than `breakDays`, practice fades with this time constant. */
  breakDays: 35,
  fadeDays: 200,
  /** The population's noise counts as so many of the person's own results, of which about so many are remembered. */
  noisePriorResults: 6,
  noiseMemoryResults: 40,
  /** How often a result is a one-off low or high, and how far out these typically lie. */
  strayLow: 0.12,
  strayHigh: 0.01,
  straySpread: 1.5,
  /** A step is about one meaningful size or more, give or take this. */
  stepSpread: 0.25,
  /** The log likelihood ratios at which a fall is suspected, and at which four results prove a fall or a rise. */
  suspectAt: 2,
  fallAt: 4,
  riseAt: 7,
  /** The usual range spans so many predictive SDs each way. */
  rangeSds: 2.35,
};
