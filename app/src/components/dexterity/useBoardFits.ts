import { BOARD_MM } from '@ms-monitoring/core/dexterity/geometry';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROUND_HEADER_PT } from './RoundPage';

/** The board is never shrunk to fit, since scores would then not compare. */
export function useBoardFits(pointsPerMm: number): boolean {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (
    BOARD_MM.width * pointsPerMm <= width && BOARD_MM.height * pointsPerMm <= height - top - bottom - ROUND_HEADER_PT
  );
}
