import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, addMonths, daysBetween, firstOfMonth } from '../src/calendar';

afterEach(() => vi.unstubAllEnvs());

const dayNumbered = (number: number) => new Date(number * 86_400_000).toISOString().slice(0, 10);

// Santiago changes its clocks at midnight, and Apia had no 30 December 2011.
test.each(['America/Santiago', 'Pacific/Apia', 'Asia/Kathmandu'])('days count the same on a device in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(new Date().getTimezoneOffset()).not.toBe(0);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 30_000 }), fc.integer({ min: -800, max: 800 }), (number, count) => {
      const [day, later] = [dayNumbered(number), dayNumbered(number + count)];
      expect([addDays(day, count), daysBetween(day, later)]).toEqual([later, count]);
    }),
  );
  expect(addDays('2011-12-29', 1)).toBe('2011-12-30');
  expect([addMonths('2028-05-31', -3), firstOfMonth('2026-09-01')]).toEqual(['2028-02-29', '2026-09-01']);
});
