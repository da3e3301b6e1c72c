import { expect, test } from 'vitest';
import { periodFor, periodUpTo, within } from '../../src/trends/period';

const ZONE = 'Europe/Paris';
const wanted = (more) => periodFor({ today: '2026-05-31', earliest: '2023-04-10', ...more }, ZONE);

test('a period is whole days in its zone, and starts on the last day of a shorter month', () => {
  const { firstDay, from, to, monthStarts } = periodUpTo('2026-05-31', 3, ZONE);
  expect([firstDay, from, to]).toEqual([
    '2026-02-28',
    Date.parse('2026-02-27T23:00Z'),
    Date.parse('2026-05-31T22:00Z'),
  ]);
  expect(monthStarts.map(({ day }) => day)).toEqual(['2026-03-01', '2026-04-01', '2026-05-01']);
});

test('"All" reaches the first result, and is never under three months', () => {
  expect(wanted({ length: 'all' }).firstDay).toBe('2023-04-10');
  expect(wanted({ length: 'all', earliest: '2026-05-30' }).firstDay).toBe('2026-02-28');
});

test('a period around an event has it in the middle, and leaves out what came later', () => {
  const period = wanted({ length: 3, centre: '2025-06-15' });
  expect([period.firstDay, period.lastDay]).toEqual(['2025-04-30', '2025-07-31']);
  expect(within(period, [{ at: period.to - 1 }, { at: period.to }])).toEqual([{ at: period.to - 1 }]);
  expect(wanted({ length: 'all', centre: '2025-06-15' })).toMatchObject({ firstDay: '2023-04-10', isCurrent: true });
});
