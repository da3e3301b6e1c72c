import { clamp } from '@ms-monitoring/core/statistics';
import type { Point } from '@ms-monitoring/core/trends/course';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import { t } from '../../locales/i18n';
import { formatInstant } from '../../utils/format';
import { timeTicks } from './axes';
import type { Plot } from './drawSeries';
import { across, upright, type LabelShape } from './shapes';

export const EDGE = 10;
const LETTER_WIDTH = 0.6;
const NOTCH = 4;

export interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
  fontSize: number;
  label: (text: string, x: number, y: number, textAnchor: LabelShape['textAnchor']) => LabelShape;
}

export const textWidth = (text: string, fontSize: number): number => text.length * fontSize * LETTER_WIDTH;

/** A dashed rule halfway to the result before, named where there is room. */
export function drawBreaks(all: readonly Point[], period: Period, x: Plot['x'], frame: Frame) {
  const labels: LabelShape[] = [];
  let freeFrom = 0;
  const breaks = all.flatMap(({ at, breakBefore: kind }, index) => (kind ? { at, kind, before: all[index - 1] } : []));
  const rules = within(period, breaks).map(({ at, kind, before }) => {
    const middle = (x(at) + x(before?.at ?? at)) / 2;
    const text = t(`chart.breaks.${kind}`);
    const half = textWidth(text, frame.fontSize) / 2;
    const centre = clamp(middle, frame.left + half, frame.right + EDGE - half);
    if (centre - half >= freeFrom) {
      labels.push(frame.label(text, centre, frame.top - 5, 'middle'));
      freeFrom = centre + half + EDGE;
    }
    return upright(middle, frame.top, frame.bottom);
  });
  return { d: rules.join(''), labels };
}

export function drawTimeAxis(period: Period, x: Plot['x'], { left, right, bottom, fontSize, label }: Frame) {
  const letters = (right - left) / fontSize;
  const notches = timeTicks(period, letters).map(({ at }) => upright(x(at), bottom, bottom + NOTCH));
  const labels = timeTicks(period, letters / 3).map(({ at, isYear }) => {
    const text = formatInstant(at, isYear ? 'year' : 'month', period.timeZone);
    const centre = Math.min(x(at), right + EDGE - textWidth(text, fontSize) / 2);
    return label(text, centre, bottom + NOTCH + fontSize * 1.1, 'middle');
  });
  return { d: across(bottom, left, right) + notches.join(''), labels };
}
