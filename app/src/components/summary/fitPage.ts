import { sum } from '@ms-monitoring/core/statistics';
import type { SummaryEntry, SummarySection } from './sections';
import type { Summary } from './summaryOf';

/** What is left of one A4 or Letter page beside the charts at their smallest, the table and the footer. */
const LINES = 23;
/** Characters that fit one line in a wide font: beside a date, and across the page. */
const LINE_LENGTH = { entry: 88, note: 104 };
const BOLD_WIDTH = 1.15;
const HEADING_LINES = 1.7;
/** Questions come before everything else up to so many lines, and the rest of them after what goes on. */
const QUESTION_LINES = 6;

const linesOf = ({ lines }: SummaryEntry) =>
  Math.ceil(
    sum(
      lines.map(
        ({ title, facts, isOngoing }) => title.length * (isOngoing ? BOLD_WIDTH : 1) + facts.join(' ').length + 3,
      ),
    ) / LINE_LENGTH.entry,
  );
const noteLines = (note: string) => Math.ceil(note.length / LINE_LENGTH.note);
const frameLines = ({ entries, whenEmpty }: SummarySection) =>
  entries.length > 0 ? HEADING_LINES : whenEmpty ? HEADING_LINES + 1 : 0;
const goesOn = ({ lines }: SummaryEntry) => lines.some(({ isOngoing }) => isOngoing);

/** The charts show the levels of what is over, so its title is enough where room is short. */
const shortened = (section: SummarySection): SummarySection => ({
  ...section,
  entries: section.entries.map((entry) => ({
    ...entry,
    lines: entry.lines.map((line) => (line.isOngoing || entry.event ? line : { ...line, facts: [] })),
  })),
});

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
  const beyondQuestions = spareLines - QUESTION_LINES;
  for (const question of questions.entries) keep(question, beyondQuestions);
  for (const item of [...events.filter(goesOn), ...questions.entries, ...events, ...attendance.notes]) keep(item);

  const cut = ({ title, entries, whenEmpty }: SummarySection): FittedSection => {
    const shown = entries.filter((entry) => kept.has(entry));
    return { title, entries: shown, whenEmpty, leftOff: entries.length - shown.length };
  };
  const notes = attendance.notes.filter((note) => kept.has(note));
  const isWhole = kept.size === events.length + questions.entries.length + attendance.notes.length;
  return {
    sections: [...story, questions].map(cut),
    notes,
    notesLeftOff: attendance.notes.length - notes.length,
    spareLines,
    isWhole,
  };
}

export type FittedSection = SummarySection & { leftOff: number };

/** Chooses the entries that fit one page, the most pressing first. None is cut short. */
export function fitPage(summary: Summary) {
  const inFull = fitted(summary);
  return inFull.isWhole ? inFull : fitted({ ...summary, story: summary.story.map(shortened) });
}
