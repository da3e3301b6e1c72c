/** Every version of the consent text, oldest first, with what it names beyond tests and their results. */
const NAMED_IN = {
  '1': [],
  '2': ['reports', 'eventsAndNotes', 'email'],
} as const;

export type ConsentSubject = (typeof NAMED_IN)[keyof typeof NAMED_IN][number];

const TEXTS = new Map<string, readonly ConsentSubject[]>(Object.entries(NAMED_IN));
const VERSIONS = [...TEXTS.keys()];

/** Whether the text that the patient accepted names this. Their three choices are a separate matter. */
export const consentCovers = (consent: { version: string } | null | undefined, subject: ConsentSubject): boolean =>
  TEXTS.get(consent?.version ?? '')?.includes(subject) ?? false;

/** A phone that still shows an earlier text cannot undo the acceptance of a later one. */
export const versionAfterAccepting = (shown: string, held: string | undefined): string =>
  held !== undefined && VERSIONS.indexOf(held) > Math.max(0, VERSIONS.indexOf(shown)) ? held : shown;
