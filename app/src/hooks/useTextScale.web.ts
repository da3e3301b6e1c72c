import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

const readRootScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useTextScale(): number {
  const window = useWindowDimensions();
  // Reading a computed style is slow, and browsers announce no change of text size but a resize.
  return useMemo(() => window && readRootScale(), [window]);
}
