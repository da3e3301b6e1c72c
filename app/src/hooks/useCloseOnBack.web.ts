import { useEffect, useEffectEvent } from 'react';

// While a sheet is open, the browser's history holds a spare copy of the page's entry, which Back uses up.

let closers: (() => void)[] = [];
/** React Navigation's id of the entry that was copied. */
let spare: { id: unknown } | undefined;
let isDroppingSpare = false;

function keepSpare() {
  if (isDroppingSpare) return;
  if (spare?.id !== history.state?.id) spare = undefined;
  if (closers.length > 0 && !spare) {
    spare = { id: history.state?.id };
    history.pushState(history.state, '');
  } else if (closers.length === 0 && spare) {
    spare = undefined;
    isDroppingSpare = true;
    history.back();
  }
}

/** Waits for whatever else the same press does, such as opening another sheet or screen. */
const keepSpareSoon = () => void setTimeout(keepSpare);

addEventListener('popstate', () => {
  const close = spare && closers.at(-1);
  spare = undefined;
  isDroppingSpare = false;
  // The sheet below needs its copy at once, since a second Back can come while the top one is closing.
  if (close && closers.length > 1) keepSpare();
  close?.();
  keepSpareSoon();
});

/** Makes the browser's Back close the topmost sheet, and not leave the page under it. */
export function useCloseOnBack(close: () => void): void {
  const onBack = useEffectEvent(close);
  useEffect(() => {
    const closer = () => onBack();
    closers.push(closer);
    keepSpare();
    return () => {
      closers = closers.filter((other) => other !== closer);
      keepSpareSoon();
    };
  }, []);
}
