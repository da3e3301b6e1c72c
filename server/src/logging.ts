export const rootCause = (error: unknown): unknown =>
  error instanceof Error && error.cause !== undefined ? rootCause(error.cause) : error;

export function codeOf(error: unknown): string | undefined {
  const cause = rootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

/** What may be logged of an error. Its message is left out, since drivers quote the values that they were given. */
export function loggable(error: unknown): { type: string; code?: string; frames: string[] } {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause, frames: [] };
  const frames = (cause.stack ?? '').split('\n').slice(cause.message.split('\n').length);
  return { type: cause.constructor.name, code: codeOf(cause), frames: frames.map((frame) => frame.trim()) };
}
