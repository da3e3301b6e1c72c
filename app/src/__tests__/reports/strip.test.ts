import { seededRandom } from '@ms-monitoring/core/random';
import { layOut } from '../../components/timeline/layOut';

const [WIDTH, SIZE] = [280, 18];

test('however crowded, nothing in the strip overlaps or leaves it, and every entry has an icon of its kind at its date', () => {
  const random = seededRandom(16);
  for (let run = 0; run < 50; run++) {
    const entries = Array.from({ length: 1 + run * 2 }, (_, id) => {
      const at = random() * WIDTH;
      const kind = ['visit', 'infection', 'poorSleep', 'relapse'][id % 4];
      const span = { kind: 'treatmentStarted', until: at + random() * (WIDTH - at), event: { name: 'x'.repeat(id) } };
      return { id, at, kind, ...(id % 20 === 5 && span) };
    });
    const placed = layOut(entries, { x: (at) => at, width: WIDTH }, SIZE, entries.at(-1).id);
    const covers = (a, b) => a !== b && a.row === b.row && a.left < b.right && b.left < a.right;
    const standsFor = ({ entry }, { kind, at }) => entry.kind === kind && Math.abs(entry.at - at) < SIZE * 1.5;
    expect(placed.filter((a) => a.left < 0 || a.right > WIDTH + 4 || placed.some((b) => covers(a, b)))).toEqual([]);
    expect(entries.filter((entry) => !placed.some((one) => standsFor(one, entry)))).toEqual([]);
    expect(placed.map(({ entry }) => entry)).toContain(entries.at(-1));
  }
});
