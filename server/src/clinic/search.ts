import { and, eq, like, or, sql, type SQL } from 'drizzle-orm';
import { patients } from '../db/schema';
import { fold, matchesWord, searchWords } from '../patients/names';

/** A record number without its spacing, punctuation and case. */
export const recordKeyOf = (recordNumber: string): string => fold(recordNumber).replaceAll(' ', '');

/** Fewer characters would match record numbers by chance. */
const MIN_PART_OF_NUMBER = 3;

const matchesNumber = (key: string): SQL =>
  key.length >= MIN_PART_OF_NUMBER ? like(patients.recordKey, `%${key}%`) : eq(patients.recordKey, key);

/** The whole search is a record number, or each of its words is one or is found in the name, initials or reference. */
export function patientSearch(typed: string): { matches: SQL | undefined; isExact?: SQL } {
  const words = searchWords(typed);
  const key = words.join('');
  if (key === '') return { matches: sql`false` };
  return {
    matches: or(matchesNumber(key), and(...words.map((word) => or(matchesWord(patients, word), matchesNumber(word))))),
    isExact: or(
      like(patients.sortKey, `${key} %`),
      eq(patients.reference, key.toUpperCase()),
      eq(patients.recordKey, key),
    ),
  };
}
