import { MINUTE_MS } from '../time';

/** Writes instants in ISO 8601 with a zone's offset. One formatter serves a whole file, since they are slow to make. */
export function isoIn(timeZone: string): (instant: string) => string {
  const offsets = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return (instant) => {
    const utcMs = Date.parse(instant);
    const [, sign = '+', hours = '00', minutes = '00'] = /GMT([+-])(\d\d):(\d\d)/.exec(offsets.format(utcMs)) ?? [];
    const offsetMs = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
    return `${new Date(utcMs + offsetMs).toISOString().slice(0, 19)}${sign}${hours}:${minutes}`;
  };
}
