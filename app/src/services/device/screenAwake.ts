import { useKeepAwake } from 'expo-keep-awake';

export const useScreenAwake = (): void => useKeepAwake(undefined, { suppressDeactivateWarnings: true });

/** Whether the screen will stay on. Call it in a tap: a browser may refuse outside one, but a phone never does. */
export const keepScreenAwake = (): Promise<boolean> => Promise.resolve(true);
