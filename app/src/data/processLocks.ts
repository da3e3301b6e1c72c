import type { Locks } from './device';

/** Locks within one JavaScript process, granted in order of request. */
export function createProcessLocks(): Locks {
  const lastInLine = new Map<string, Promise<unknown>>();
  return {
    exclusive(name, work) {
      const result = (lastInLine.get(name) ?? Promise.resolve()).then(work);
      const leave = () => lastInLine.get(name) === turn && lastInLine.delete(name);
      const turn: Promise<unknown> = result.then(leave, leave);
      lastInLine.set(name, turn);
      return result;
    },
    isHeld: async (name) => lastInLine.has(name),
  };
}
