import type { BrightnessHold } from './brightness';

/** A page cannot change the screen's brightness. */
export const holdFullBrightness = (): BrightnessHold => ({ forced: Promise.resolve(false), release: () => {} });
