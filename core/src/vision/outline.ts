import { LETTER_PATHS, type Letter } from './letters';

type Point = readonly [x: number, y: number];
export type Edge = readonly [from: Point, to: Point];

const EDGES_PER_TURN = 64;

/** Points along SVG's circular arc, after its start. */
function arc([x0, y0]: Point, [radius = 0, , , large, clockwise, x1 = 0, y1 = 0]: number[]): Point[] {
  const chord = Math.hypot(x1 - x0, y1 - y0);
  const minor = 2 * Math.asin(Math.min(1, chord / (2 * radius)));
  const turn = (large ? 2 * Math.PI - minor : minor) * (clockwise ? 1 : -1);
  const start = Math.atan2(y1 - y0, x1 - x0) - turn / 2 - (Math.sign(turn) * Math.PI) / 2;
  const count = Math.ceil((Math.abs(turn) / (2 * Math.PI)) * EDGES_PER_TURN);
  const between = Array.from({ length: count - 1 }, (_, index): Point => {
    const angle = start + (turn * (index + 1)) / count;
    return [x0 + radius * (Math.cos(angle) - Math.cos(start)), y0 + radius * (Math.sin(angle) - Math.sin(start))];
  });
  return [...between, [x1, y1]];
}

function polygonOf(subpath: string): Point[] {
  const points: Point[] = [];
  for (const [, command, values = ''] of subpath.matchAll(/([MLHVA])([^A-Z]+)/g)) {
    const numbers = values.split(' ').map(Number);
    const [first = 0, second = 0] = numbers;
    const last = points.at(-1) ?? [0, 0];
    if (command === 'A') points.push(...arc(last, numbers));
    else if (command === 'H') points.push([first, last[1]]);
    else if (command === 'V') points.push([last[0], first]);
    else points.push([first, second]);
  }
  return points;
}

/** A letter's outline as straight edges, in grid units. */
export const edgesOf = (letter: Letter): Edge[] =>
  LETTER_PATHS[letter]
    .split('Z')
    .map(polygonOf)
    .flatMap((points) => points.map((point, index): Edge => [points.at(index - 1) ?? point, point]));
