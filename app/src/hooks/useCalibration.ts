import { calibrationSchema, pointsPerMmOn, type Display } from '@ms-monitoring/core/calibration';
import { Dimensions, useWindowDimensions } from 'react-native';
import { defineSetting } from '../data/settings';
import { useSetting } from './useSetting';

export const CALIBRATION = defineSetting('calibration', calibrationSchema.nullable(), null);

/** `pointsPerMm` is null until this screen has been measured at its present scale. */
export function useCalibration() {
  const [saved, store] = useSetting(CALIBRATION);
  const { scale } = useWindowDimensions();
  // The screen, since a window shrinks for a keyboard or a toolbar with no change of scale.
  const { width, height } = Dimensions.get('screen');
  const display: Display = { pixelRatio: scale, shortSidePt: Math.round(Math.min(width, height)) };
  return {
    display,
    pointsPerMm: pointsPerMmOn(display, saved),
    scaleChanged: saved !== null && pointsPerMmOn(display, saved) === null,
    save: (pointsPerMm: number) => store({ pointsPerMm, display }),
  };
}
