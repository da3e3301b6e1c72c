import { useEffect, useState } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';
import { useForeground } from '../../hooks/useForeground';

export type Distortion = 'zoomed' | 'inverted';

/** Props that ask the system to leave a view's colours alone. */
export const TRUE_COLOURS: ViewProps = { accessibilityIgnoresInvertColors: true };

/** A system setting that changes how letters appear, where the platform tells of it. */
export function useDistortion(): Distortion | null {
  const [inverted, setInverted] = useState(false);
  const inForeground = useForeground();
  useEffect(() => {
    AccessibilityInfo.isInvertColorsEnabled().then(setInverted, () => undefined);
    const subscription = AccessibilityInfo.addEventListener('invertColorsChanged', setInverted);
    return () => subscription.remove();
  }, [inForeground]);
  return inverted ? 'inverted' : null;
}
