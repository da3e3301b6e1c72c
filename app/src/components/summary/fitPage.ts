import { sum } from '@ms-monitoring/core/statistics';
import { t } from '../../locales/i18n';
import { goesOn, type SummaryEntry, type SummarySection } from './sections';
import type { Summary } from './summaryOf';

/** What is left of one A4 or Letter page beside the charts at their smallest, the table and the footer. */
const LINES = 25;
/** Characters that fit one line in a wide font: beside a date, and across the page. */
const LINE_LENGTH = { entry: 92, note: 104 };
const BOLD_WIDTH = 1.15;
const HEADING_LINES = 1.7;
/** Questions come before everything else up to so many lines, and the rest of them after what goes on. */
const QUESTION_LINES = 6;

const linesOf = ({ lines }: SummaryEntry) =>
  sum(
    lines.map(({ title, facts, isOngoing }) =>
      Math.ceil((title.length * (isOngoing ? BOLD_WIDTH : 1) + facts.join(' ').length + 2) / LINE_LENGTH.entry),
    ),
  );
const noteLines = (note: string) => Math.ceil(note.length / LINE_LENGTH.note);
const frameLines = ({ entries, whenEmpty }: SummarySection) =>
  entries.length > 0 ? HEADING_LINES : whenEmpty ? HEADING_LINES + 1 : 0;

/** The charts show the levels of what is over, so its title is enough. */
const shorter = (entry: SummaryEntry): SummaryEntry[] => [
  { ...entry, lines: entry.lines.map((line) => (line.isOngoing || entry.event ? line : { ...line, facts: [] })) },
];

/** Each line stands alone, with only its caveats, so that what is over can be left off without what goes on. */
function shortest(entry: SummaryEntry): SummaryEntry[] {
  const caveats: string[] = [t('findings.facts.unconfirmed'), t('findings.notValidated')];
  return entry.lines.map((line) => ({
    ...entry,
    at: line.at ?? entry.at,
    lines: [{ ...line, facts: line.facts.filter((fact) => caveats.includes(fact)) }],
  }));
}

function fitted(summary: Summary) {
  const { story, questions, attendance } = summary;
  let spareLines = LINES - sum([...story, questions].map(frameLines));
  const kept = new Set<SummaryEntry | string>();
  function keep(item: SummaryEntry | string, reserve = 0) {
    const lines = typeof item === 'string' ? noteLines(item) : linesOf(item);
    if (kept.has(item) || lines > spareLines - reserve) return;
    kept.add(item);
    spareLines -= lines;
  }

  const events = story.flatMap(({ entries }) => [...entries].reverse());
  const recorded = events.filter(({ event }) => event);
  const beyondQuestions = spareLines - QUESTION_LINES;
  for (const question of questions.entries) keep(question, beyondQuestions);
  for (const item of [events.filter(goesOn), questions.entries, recorded, events, attendance.notes].flat()) keep(item);

  const cut = ({ title, entries, whenEmpty }: SummarySection): FittedSection => {
    const shown = entries.filter((entry) => kept.has(entry));
    return { title, entries: shown, whenEmpty, leftOff: entries.length - shown.length };
  };
  const notes = attendance.notes.filter((note) => kept.has(note));
  const hasAllEvents = [...events, ...questions.entries].every((entry) => kept.has(entry));
  return {
    sections: [...story, questions].map(cut),
    notes,
    notesLeftOff: attendance.notes.length - notes.length,
    spareLines,
    hasAllEvents,
  };
}

export type FittedSection = SummarySection & { leftOff: number };

/** Chooses the entries that fit one page, the most pressing first. None is cut short. */
export function fitPage(summary: Summary) {
  const reworded = (reword: typeof shorter) =>
    fitted({
      ...summary,
      story: summary.story.map((section) => ({
        ...section,
        entries: section.entries.flatMap(reword).sort((a, b) => a.at - b.at),
      })),
    });
  return [fitted(summary), reworded(shorter)].find(({ hasAllEvents }) => hasAllEvents) ?? reworded(shortest);
}
