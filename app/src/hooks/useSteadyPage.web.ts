import { useEffect } from 'react';

const isZoomed = () => (window.visualViewport?.scale ?? 1) > 1.01;

/** Keeps zoom and pull-to-refresh off the whole page. Someone who had zoomed in beforehand can still zoom out. */
export function useSteadyPage(): void {
  useEffect(() => {
    const style = document.head.appendChild(document.createElement('style'));
    // Each scrolling box starts afresh, so the rule must name every element.
    style.sheet?.insertRule('* { overscroll-behavior: none }');
    const rule = style.sheet?.cssRules[0] as CSSStyleRule;
    const follow = () => (rule.style.touchAction = isZoomed() ? '' : 'pan-y');
    follow();

    const listening = new AbortController();
    const { signal } = listening;
    window.visualViewport?.addEventListener('resize', follow, { signal });
    document.addEventListener('gesturestart', (safariPinch) => isZoomed() || safariPinch.preventDefault(), { signal });
    return () => {
      listening.abort();
      style.remove();
    };
  }, []);
}
