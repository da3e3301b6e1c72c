import { Dimensions } from 'react-native';
import { CALIBRATION } from '../../hooks/useCalibration';

export const POINTS_PER_MM = 6.2;

/** The setting of a phone whose screen has been measured. */
export function measuredScreen() {
  const { width, height, scale } = Dimensions.get('screen');
  const display = { pixelRatio: scale, shortSidePt: Math.min(width, height) };
  return [CALIBRATION, { pointsPerMm: POINTS_PER_MM, display }];
}
