export const mayHaveMultiTouch = (): boolean => navigator.maxTouchPoints >= 2;
