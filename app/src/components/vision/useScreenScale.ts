import { drawableLines, type ScreenScale } from '@ms-monitoring/core/vision/stimulus';
import { useState } from 'react';
import { useCalibration } from '../../hooks/useCalibration';

/** The last scale that was measured, and whether it still holds. A zoom while a test starts cannot take it away. */
export function useScreenScale(): { scale: ScreenScale; holds: boolean } {
  const { pointsPerMm, display } = useCalibration();
  const now = { pointsPerMm: pointsPerMm ?? 0, pixelRatio: display.pixelRatio };
  const [scale, setScale] = useState(now);
  const holds = drawableLines(now) > 0;
  if (holds && (now.pointsPerMm !== scale.pointsPerMm || now.pixelRatio !== scale.pixelRatio)) setScale(now);
  return { scale, holds };
}
