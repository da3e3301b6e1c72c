/** After an answer every key is ignored for this long: nobody reads and answers again sooner. */
export const ANY_KEY_GUARD_MS = 200;
/** The same key waits longer than a beat of 3 Hz tremor. No right answer comes twice running, so none is lost. */
export const SAME_KEY_GUARD_MS = 350;
