/**
 * Decides the grey of every device pixel of a letter. The faintest letters are two grey levels deep, and a renderer's
 * own smoothing rounds their edges by up to one, which makes small ones bolder by an amount that depends on the device.
 * 1. Measure the share of each pixel that the outline covers.
 * 2. Round it to a shade, carrying each remainder to the next edge pixel, so that the letter keeps its total ink.
 * 3. Mix each shade's grey in linear light.
 */
import { GRID_UNITS, type Letter } from './letters';
import { edgesOf, type Edge } from './outline';
import type { Contrast } from './schema';
import { GROUND_GREY, letterGrey } from './stimulus';

const SCANS_PER_LETTER = 250;
const MOST_SHADES = 8;

interface Shade {
  grey: number;
  /** An SVG path of whole device pixels, from the letter's corner. */
  path: string;
}

function crossingsAt(y: number, edges: Edge[]): number[] {
  return edges
    .filter((edge) => edge[0][1] <= y !== edge[1][1] <= y)
    .map(([[x0, y0], [x1, y1]]) => x0 + ((y - y0) * (x1 - x0)) / (y1 - y0))
    .sort((a, b) => a - b);
}

const overlap = (from: number, to: number, pixel: number) => Math.min(to, pixel + 1) - Math.max(from, pixel);

function coverageOf(letter: Letter, sizePx: number): Float64Array[] {
  const edges = edgesOf(letter);
  const side = Math.ceil(sizePx) + 1;
  const rows = Array.from({ length: side }, () => new Float64Array(side));
  const scanPx = sizePx / SCANS_PER_LETTER;
  for (let scan = 0; scan < SCANS_PER_LETTER; scan++) {
    const xs = crossingsAt(((scan + 0.5) * GRID_UNITS) / SCANS_PER_LETTER, edges).map((x) => (x * sizePx) / GRID_UNITS);
    const top = scan * scanPx;
    for (let y = Math.floor(top); y < top + scanPx; y++) {
      const row = rows[y]!;
      const height = overlap(top, top + scanPx, y);
      for (let span = 0; span < xs.length; span += 2) {
        const [left, right] = [Math.max(0, xs[span]!), xs[span + 1]!];
        for (let x = Math.floor(left); x < right; x++) row[x]! += height * overlap(left, right, x);
      }
    }
  }
  return rows;
}

/** sRGB's curve. Its straight part, below level 11, is met only at black. */
const toLight = (grey: number) => (grey === 0 ? 0 : ((grey / 255 + 0.055) / 1.055) ** 2.4);
const toGrey = (light: number) => Math.max(0, Math.round(255 * (1.055 * light ** (1 / 2.4) - 0.055)));

export function shadeLetter(letter: Letter, sizePx: number, contrast: Contrast): Shade[] {
  const ink = letterGrey(contrast);
  const deepest = Math.min(MOST_SHADES, GROUND_GREY - ink);
  const paths = Array<string>(deepest + 1).fill('');
  let remainder = 0;
  coverageOf(letter, sizePx).forEach((row, y) => {
    let run = { shade: 0, from: 0 };
    row.forEach((share, x) => {
      const isEdge = share > 0.001 && share < 0.999;
      const wanted = share * deepest + (isEdge ? remainder : 0);
      const shade = Math.round(wanted);
      if (isEdge) remainder = wanted - shade;
      if (shade === run.shade) return;
      if (run.shade > 0) paths[run.shade] += `M${run.from} ${y}H${x}v1H${run.from}z`;
      run = { shade, from: x };
    });
  });
  return paths.flatMap((path, shade) => {
    const share = shade / deepest;
    return path ? { path, grey: toGrey(share * toLight(ink) + (1 - share) * toLight(GROUND_GREY)) } : [];
  });
}
