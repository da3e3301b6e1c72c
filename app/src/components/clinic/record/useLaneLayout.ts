import { clamp } from '@ms-monitoring/core/statistics';
import type { Period } from '@ms-monitoring/core/trends/period';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../../../hooks/useTextScale';
import { placeAlong } from '../../charts/axes';
import { EDGE } from '../../charts/drawFrame';
import { useWidth } from '../../charts/useWidth';
import type { LaneLayout } from './lanes';

const WIDE_FROM = 720;
const [NAME_WIDTH, VALUES_WIDTH] = [236, 152];
const LABEL_SIZE = 13;
/** The name, the tools, the time axis and the timeline, which share the first screen with the lanes. */
const HEIGHT_OF_THE_REST = 360;

export function useLaneLayout(period: Period, laneCount: number) {
  const [available, measured] = useWidth();
  const scale = useTextScale();
  const windowHeight = useWindowDimensions().height;
  const layout = useMemo((): LaneLayout => {
    const isWide = available / scale >= WIDE_FROM;
    const [nameWidth, valuesWidth] = isWide ? [NAME_WIDTH * scale, VALUES_WIDTH * scale] : [0, 0];
    const width = available - nameWidth - valuesWidth;
    const fontSize = LABEL_SIZE * Math.min(1.5, scale);
    const insets = { left: EDGE + 2 * fontSize, right: EDGE };
    const height = clamp(Math.floor((windowHeight - HEIGHT_OF_THE_REST) / laneCount), 72, 110);
    const x = placeAlong(period, insets.left, width - insets.right);
    return { period, isWide, nameWidth, valuesWidth, width, height, fontSize, insets, x };
  }, [available, scale, windowHeight, period, laneCount]);
  return [layout, measured] as const;
}
