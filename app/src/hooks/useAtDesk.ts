import { useWindowDimensions } from 'react-native';
import { DESK_WIDTH } from '../constants/metrics';
import { useTextScale } from './useTextScale';

/** Whether the window is this wide, counted at the reader's text size. */
export function useAtDesk(leastWidth = DESK_WIDTH): boolean {
  return useWindowDimensions().width / useTextScale() >= leastWidth;
}
