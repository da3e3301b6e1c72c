import type { TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import { clamp } from '@ms-monitoring/core/statistics';

interface Placed {
  entry: TimelineEntry;
  row: number;
  /** Of all that is drawn for it. */
  left: number;
  right: number;
  /** Its icon, which always stands at its date, and a treatment's name on the side that has room. */
  label: { left: number; width: number; name?: string; nameFirst: boolean };
  bar?: { left: number; width: number };
}

export interface StripScale {
  /** The chart's own: from epoch milliseconds to a distance from its left edge. */
  x: (at: number) => number;
  width: number;
}

/** As a share of the icon's size. */
const LETTER_WIDTH = 0.46;
const THINNEST_BAR = 4;

function place(entry: TimelineEntry, { x, width }: StripScale, size: number): Omit<Placed, 'row'> {
  const start = x(entry.at);
  const bar = entry.until ? { left: start, width: Math.max(THINNEST_BAR, x(entry.until) - start) } : undefined;
  const name = bar && 'event' in entry && 'name' in entry.event ? entry.event.name : undefined;
  const iconLeft = clamp(start - size / 2, 0, width - size);
  const wanted = size * (name ? 1.5 + name.length * LETTER_WIDTH : 1);
  const [roomBefore, roomAfter] = [iconLeft + size, width - iconLeft];
  const nameFirst = wanted > roomAfter && roomBefore > roomAfter;
  const labelWidth = Math.min(wanted, nameFirst ? roomBefore : roomAfter);
  const left = nameFirst ? roomBefore - labelWidth : iconLeft;
  const right = Math.max(left + labelWidth, start + (bar?.width ?? 0));
  return { entry, left, right, label: { left, width: labelWidth, name, nameFirst }, bar };
}

/** Each goes in the highest row where it covers nothing. One icon stands for any of its kind that it would cover. */
function stack(items: Omit<Placed, 'row'>[], firstRow: number): Placed[] {
  const placed: Placed[] = [];
  for (const item of items) {
    const covered = placed.filter(({ left, right }) => left < item.right && item.left < right);
    if (!item.bar && covered.some(({ entry }) => entry.kind === item.entry.kind)) continue;
    let row = firstRow;
    while (covered.some((other) => other.row === row)) row += 1;
    placed.push({ ...item, row });
  }
  return placed;
}

export const rowCount = (placed: readonly Placed[]): number => Math.max(0, ...placed.map(({ row }) => row + 1));

/** Treatments run nearest the chart. Icons stand below them, the chosen one first and context tags last. */
export function layOut(entries: readonly TimelineEntry[], scale: StripScale, size: number, chosenId?: string) {
  const rankOf = (entry: TimelineEntry) => (entry.id === chosenId ? 0 : 'event' in entry || 'report' in entry ? 1 : 2);
  const items = entries.map((entry) => place(entry, scale, size));
  const spans = items.filter(({ label }) => label.name);
  const icons = items.filter(({ label }) => !label.name).sort((a, b) => rankOf(a.entry) - rankOf(b.entry));
  const treatments = stack(spans, 0);
  return [...treatments, ...stack(icons, rowCount(treatments))];
}
