/** A phone app holds all of its code, and is upgraded by its store. */
export const keepForOffline = (): (() => void) | undefined => undefined;

export const useNewVersionReady = (): boolean => false;

/** Reloads the page into the server's version. Call it only when the reader asks. */
export async function openNewVersion(): Promise<void> {}

/** Whether a script failed to load because the server has been upgraded since the page opened. */
export const wasReplaced = async (_failure: unknown): Promise<boolean> => false;
