import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { z } from 'zod';
import { addDays, dayIn, type Day } from './calendar';

/** `HH:mm` on the patient's own clock. */
export const timeLocalSchema = z.iso.time({ precision: -1 });

export interface TimeOfDay {
  timeLocal: string;
  timeZone: string;
}

/** No two zones' calendars are further apart. */
const ZONE_SPREAD_DAYS = 2;

export const timeOn = ({ timeLocal, timeZone }: TimeOfDay, day: Day): Date =>
  fromZonedTime(`${day}T${timeLocal}`, timeZone);

function firstTime(time: TimeOfDay, from: Day, isWanted: (moment: Date) => boolean): Date {
  const moment = timeOn(time, from);
  return isWanted(moment) ? moment : firstTime(time, addDays(from, 1), isWanted);
}

export const firstTimeAfter = (time: TimeOfDay, now: Date): Date =>
  firstTime(time, dayIn(time.timeZone, now), (moment) => moment > now);

/** When the time first comes once `day` has begun in `zoneOfDay`. */
export const firstTimeOnOrAfter = (time: TimeOfDay, day: Day, zoneOfDay: string): Date =>
  firstTime(time, addDays(day, -ZONE_SPREAD_DAYS), (moment) => dayIn(zoneOfDay, moment) >= day);
