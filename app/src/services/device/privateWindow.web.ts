/** A page cannot protect its window, so `SwitcherCover` is all there is. */
export function usePrivateWindow(): void {}
