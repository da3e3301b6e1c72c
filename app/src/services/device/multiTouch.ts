/** Phones do not say. One that never reports two fingers is caught by the test's own check. */
export const mayHaveMultiTouch = (): boolean => true;
