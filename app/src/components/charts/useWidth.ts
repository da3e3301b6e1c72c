import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

const SMALL_PHONE_CARD = 254;

/** A view's width. It is read before the first paint, so nothing is drawn at a wrong size and then jumps. */
export function useWidth() {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(SMALL_PHONE_CARD);
  // A hidden tab measures 0.
  const keep = (measured = 0) => measured > 0 && setWidth(Math.round(measured));
  useLayoutEffect(() => void keep(ref.current?.getBoundingClientRect?.().width), []);
  return [width, { ref, onLayout: (event: LayoutChangeEvent) => keep(event.nativeEvent.layout.width) }] as const;
}
