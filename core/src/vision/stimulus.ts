import { GRID_UNITS } from './letters';
import { LETTERS_PER_LINE, LINE_COUNT, type Contrast } from './schema';

const VIEWING_DISTANCE_MM = 400;
const MIN_STROKE_PX = 1.4;
/** Plain ground kept above and below the letters. */
export const CLEAR_MARGIN_MM = 10;

/** On this sRGB grey, whole grey levels give 2.512% and 1.250% Michelson contrast. On white they miss by 8%. */
export const GROUND_GREY = 179;
export const letterGrey = (contrast: Contrast): number => ({ 1: 0, 0.025: 175, 0.0125: 177 })[contrast];

export interface ScreenScale {
  pointsPerMm: number;
  pixelRatio: number;
}

/** Line 0 is the largest. */
export const logMarOf = (line: number): number => (LINE_COUNT - 1 - line) / 10;

export function letterHeightMm(line: number): number {
  const halfAngleArcmin = (GRID_UNITS / 2) * 10 ** logMarOf(line);
  return 2 * VIEWING_DISTANCE_MM * Math.tan((halfAngleArcmin / 60) * (Math.PI / 180));
}

/** How many lines, from the largest, have strokes that this display can draw. */
export function drawableLines({ pointsPerMm, pixelRatio }: ScreenScale): number {
  const strokePx = (line: number) => (letterHeightMm(line) / GRID_UNITS) * pointsPerMm * pixelRatio;
  return Array.from({ length: LINE_COUNT }, (_, line) => strokePx(line)).filter((px) => px >= MIN_STROKE_PX).length;
}

/** In points. Phones and browsers put its corner on a whole pixel. */
export interface Area {
  width: number;
  height: number;
}

export interface LineLayout {
  letterSize: number;
  /** Top left of each letter in reading order, from the area's corner. */
  corners: { x: number; y: number }[];
  rowCount: number;
}

const ROW_CHOICES = [[LETTERS_PER_LINE], [3, 2]];

/** Letters stand one letter apart, so a row of n spans 2n - 1, and half a letter is kept from each edge. */
const rowsThatFit = (letterSize: number, width: number) =>
  ROW_CHOICES.find((rows) => 2 * Math.max(...rows) * letterSize <= width);

/** The height that the largest line needs, with its margins, in an area of this width. */
export function chartHeight(pointsPerMm: number, width: number): number {
  const letterSize = letterHeightMm(0) * pointsPerMm;
  const rowCount = rowsThatFit(letterSize, width)?.length ?? 1;
  return Math.ceil((2 * rowCount - 1) * letterSize + 2 * CLEAR_MARGIN_MM * pointsPerMm);
}

/**
 * Centres a line at its true size. Letters never shrink or crowd: a line too wide for the area takes two rows, and
 * null means that even those do not fit. Each letter starts on a whole pixel, so it is drawn the same wherever it stands.
 */
export function layOutLine(line: number, scale: ScreenScale, area: Area): LineLayout | null {
  const letterSize = letterHeightMm(line) * scale.pointsPerMm;
  const rows = rowsThatFit(letterSize, area.width);
  if (!rows) return null;

  const place = (index: number, count: number, length: number) => {
    const points = length / 2 + (2 * index - count + 0.5) * letterSize;
    return Math.round(points * scale.pixelRatio) / scale.pixelRatio;
  };
  const corners = rows.flatMap((count, row) =>
    Array.from({ length: count }, (_, column) => ({
      x: place(column, count, area.width),
      y: place(row, rows.length, area.height),
    })),
  );
  return { letterSize, corners, rowCount: rows.length };
}
