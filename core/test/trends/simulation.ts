import { DAY_MS } from '../../src/calendar';
import { MEASURES } from '../../src/measures';
import { normal, seededRandom } from '../../src/random';
import { Tracker } from '../../src/trends/tracker';

const WEEKS = 52;
const DROP_WEEK = 27;
const WEEK_MS = 7 * DAY_MS;

/** A person's true cognition score in each week, from week 1. */
export type Course = (week: number) => number;

export const steady: Course = () => 50;
/** Rises by 41% of the first score, most of it within two dozen repeats. */
export const practising: Course = (week) => 50 * (1 + 0.41 * (1 - Math.exp(-(week - 1) / 12)));
export const declining: Course = (week) => 50 - (10 * (week - 1)) / (WEEKS - 1);
export const withDrop =
  (course: Course): Course =>
  (week) =>
    course(week) - (week >= DROP_WEEK ? 10 : 0);

export interface Cohort {
  course: Course;
  noiseSd: number;
  seed: number;
  patients?: number;
}

/** For each simulated patient, the weeks in which a change in either direction was confirmed. */
function confirmationWeeks({ course, noiseSd, seed, patients = 2000 }: Cohort): number[][] {
  const measure = MEASURES.find(({ id }) => id === 'correct')!;
  const random = seededRandom(seed);
  return Array.from({ length: patients }, () => {
    const tracker = new Tracker(measure);
    return Array.from({ length: WEEKS }, (_, index) => index + 1).filter((week) => {
      const reading = { value: Math.round(normal(random, course(week), noiseSd)), at: week * WEEK_MS };
      return tracker.add(reading, week <= measure.learningResults).change?.confirmedAt === reading.at;
    });
  });
}

function percentWith(cohort: Cohort, counts: (week: number) => boolean): number {
  const patients = confirmationWeeks(cohort);
  return (100 * patients.filter((weeks) => weeks.some(counts)).length) / patients.length;
}

export const confirmedInYearPct = (cohort: Cohort): number => percentWith(cohort, () => true);

/** Confirmed by one of the first four results that the drop touches. */
export const dropFoundPct = (cohort: Cohort): number =>
  percentWith({ ...cohort, course: withDrop(cohort.course) }, (week) => week >= DROP_WEEK && week < DROP_WEEK + 4);
