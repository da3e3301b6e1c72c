import { REVIEW_OUTCOMES, type ReviewOutcome } from '@ms-monitoring/core/api/reviews';
import { useEffect, useRef, type KeyboardEvent } from 'react';
import { Platform, type View } from 'react-native';

/** A digit chooses that outcome and puts "Review and next" under Enter. From a text field, Ctrl+Enter does the same. */
export function useReviewKeys(choose: (outcome: ReviewOutcome) => void, reviewAndNext: () => void) {
  const area = useRef<View>(null);
  const mainButton = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web') area.current?.focus();
  }, []);

  function onKeyDownCapture(event: KeyboardEvent<HTMLElement>) {
    const { target, currentTarget, ctrlKey, metaKey, altKey } = event;
    // React passes on the keys of an open sheet too.
    if (!(target instanceof HTMLElement) || !currentTarget.contains(target)) return;
    // By its place, since a French keyboard has other signs on the digits' keys.
    const outcome = REVIEW_OUTCOMES[Number(/^Digit(\d)$/.exec(event.code)?.[1] ?? event.key) - 1];
    if (event.key === 'Enter' && (ctrlKey || metaKey)) reviewAndNext();
    else if (outcome && !ctrlKey && !metaKey && !altKey && !target.matches('input, textarea')) {
      choose(outcome);
      mainButton.current?.focus();
    } else return;
    event.preventDefault();
    event.stopPropagation();
  }

  return { mainButton, keyArea: Platform.OS === 'web' ? ({ ref: area, tabIndex: -1, onKeyDownCapture } as const) : {} };
}
