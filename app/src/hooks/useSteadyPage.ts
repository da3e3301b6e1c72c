/** Only browsers zoom and refresh a page at a stray touch. */
export function useSteadyPage(): void {}
