import { dayIn } from '@ms-monitoring/core/calendar';
import { periodUpTo, type Period, type PeriodMonths } from '@ms-monitoring/core/trends/period';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';

/** The same object all day, so that charts are not redrawn as the minutes pass. */
export function usePeriod(months: PeriodMonths, timeZone: string): Period {
  const today = dayIn(timeZone, useNow());
  return useMemo(() => periodUpTo(today, months, timeZone), [today, months, timeZone]);
}
