import { formatInstant } from '../../utils/format';

/** A time of day has no zone. It travels in GMT, where no clock change can shift it. */
export const asMoment = (timeLocal: string) => new Date(`2000-01-01T${timeLocal}:00Z`);
export const asTimeLocal = (moment: Date) => moment.toISOString().slice(11, 16);
export const formatTimeLocal = (timeLocal: string) => formatInstant(asMoment(timeLocal), 'time', 'UTC');
