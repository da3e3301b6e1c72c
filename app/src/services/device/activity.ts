let listener: (() => void) | undefined;

/** A phone tells no one of its on-screen keyboard or of a screen reader's taps, so fields and buttons report them. */
export const reportActivity = (): void => listener?.();

/** Tells of each thing that a person does. Returns a function that stops it. */
export function watchActivity(onActivity: () => void): () => void {
  listener = onActivity;
  return () => (listener = undefined);
}
