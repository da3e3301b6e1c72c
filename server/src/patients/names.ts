import { and, eq, like, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { patients } from '../db/schema';

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ς: 'σ' }; // prettier-ignore

/** Lower-case words of letters and digits, without accents, apostrophes or full stops. */
export function fold(text: string): string {
  return text
    .replace(/['’‘`´ʼʻ.]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/./gu, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Of the first and the last word. */
export function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => /[\p{L}\p{N}]\p{M}{0,2}/u.exec(word) ?? []);
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase() || '?';
}

/** The list sorts by what it shows, so its order and its cursors give away no more of a name than that. */
export function nameColumns(displayName: string, reference: string) {
  const initials = initialsOf(displayName);
  return {
    initials,
    sortKey: `${fold(initials)} ${reference}`,
    searchText: `${fold(displayName)} ${fold(initials)}`,
  };
}

/** False if the user has never consented. */
export async function renamePatient(tx: Tx, userId: string, displayName: string): Promise<boolean> {
  const ofUser = eq(patients.userId, userId);
  const [patient] = await tx.select({ reference: patients.reference }).from(patients).where(ofUser);
  if (patient) await tx.update(patients).set(nameColumns(displayName, patient.reference)).where(ofUser);
  return patient !== undefined;
}

/** Fewer characters would match references by chance. */
const MIN_REFERENCE_SEARCH = 3;

/** What the app prints before a reference or a record number. */
const PRINTED_LABEL =
  /(?<![\p{L}\p{N}])(r[eé]f([eé]rence)?|record n(o|umber)|dossier\sn[°ºo]|aktenn(r|ummer))[.:\s]+(?=[\p{L}\p{N}])/giu;

/** Folded words hold no wildcard. */
export const searchWords = (search: string): string[] => fold(search.replace(PRINTED_LABEL, ' ')).match(/\S+/g) ?? [];

type Searchable = { searchText: Column; reference: Column };

/** The word is part of the name or initials, or starts the reference. */
export const matchesWord = (table: Searchable, word: string): SQL | undefined =>
  or(
    like(table.searchText, `%${word}%`),
    word.length >= MIN_REFERENCE_SEARCH ? like(table.reference, `${word.toUpperCase()}%`) : undefined,
  );

export function matchesSearch(table: Searchable, search = ''): SQL | undefined {
  if (search === '') return undefined;
  return and(...searchWords(search).map((word) => matchesWord(table, word))) ?? sql`false`;
}
