/** Whether the system has promised not to clear the app's storage. A phone app always has that promise. */
export const useStorageLasts = (): boolean => true;

export function useAskForLastingStorage(): void {}
