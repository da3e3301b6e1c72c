import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

const MIN_ROOMY_HEIGHT = 500;

/** True where large text or a short window leaves no room for anything pinned. */
export function useCramped(): boolean {
  return useWindowDimensions().height / useTextScale() < MIN_ROOMY_HEIGHT;
}
