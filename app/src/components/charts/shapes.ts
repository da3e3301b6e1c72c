import type { Palette } from '../../constants/palette';

/** A drawing as plain data, which the screen and the printed page both render. */
export interface Drawing {
  width: number;
  height: number;
  paths: PathShape[];
  labels: LabelShape[];
}

interface Paint {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeDasharray?: string;
}

export interface PathShape extends Paint {
  d: string;
}

export interface LabelShape {
  text: string;
  x: number;
  y: number;
  textAnchor: 'start' | 'middle' | 'end';
  fontSize: number;
  fill: string;
}

export type Spot = readonly [x: number, y: number];

const at = ([x, y]: Spot) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const polyline = (spots: readonly Spot[]): string => `M${spots.map(at).join('L')}`;
export const polygon = (spots: readonly Spot[]): string => `${polyline(spots)}Z`;
export const across = (y: number, left: number, right: number): string => `M${at([left, y])}L${at([right, y])}`;
export const upright = (x: number, top: number, bottom: number): string => `M${at([x, top])}L${at([x, bottom])}`;

const around = (corners: Spot[]) => (centre: Spot, r: number) =>
  polygon(corners.map(([x, y]) => [centre[0] + x * r, centre[1] + y * r]));

export const circle = ([x, y]: Spot, r: number): string =>
  `M${at([x - r, y])}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
// prettier-ignore
const square = around([[-0.9, -0.9], [0.9, -0.9], [0.9, 0.9], [-0.9, 0.9]]);
// prettier-ignore
export const diamond = around([[0, -1.2], [1.2, 0], [0, 1.2], [-1.2, 0]]);

const stroke = (colour: string, strokeWidth: number, strokeDasharray?: string): Paint => ({
  fill: 'none',
  stroke: colour,
  strokeWidth,
  strokeDasharray,
});

/** The second series differs in marker and dash as well as in colour. */
export function seriesStyle(colors: Palette, index: number) {
  const colour = index === 0 ? colors.accent : colors.second;
  return {
    marker: index === 0 ? circle : square,
    line: stroke(colour, 2, index === 0 ? undefined : '5 4'),
    gap: { ...stroke(colour, 1.5, '1 6'), strokeOpacity: 0.8 },
    // The edge keeps 3:1 against the card, which a fill that the line shows through cannot.
    band: { ...stroke(colors.outline, 1), fill: index === 0 ? colors.gold : colour, fillOpacity: 0.24 },
    baseline: { ...stroke(colour, 1.5, '10 4 1 4'), strokeOpacity: 0.85 },
    point: { fill: colour },
    learning: { ...stroke(colour, 1.5), fill: colors.card },
  };
}

export const markStyles = (colors: Palette) => ({
  grid: stroke(colors.hairline, 1),
  axis: stroke(colors.outline, 1),
  break: stroke(colors.muted, 1, '3 3'),
  chosen: stroke(colors.text, 2),
  drop: stroke(colors.text, 1.5),
  change: stroke(colors.text, 2),
});
