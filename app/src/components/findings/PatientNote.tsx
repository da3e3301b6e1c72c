import { CallButton } from '../profile/CallButton';
import { MoodSupport } from '../questionnaire/MoodSupport';
import { FindingNote, type Note } from './FindingNote';
import type { Telling } from './wording';

/** Only concerns, each once, and without figures. */
function withoutFigures(tellings: readonly Telling[]): Note[] {
  const notes = tellings.flatMap(({ icon, coveredTitle: title, advice }) =>
    title ? [[title, { icon, title, advice, facts: [], isConcern: true }] as [string, Note]] : [],
  );
  return [...new Map(notes.reverse()).values()].reverse();
}

/** Findings as the patient gets them on Result and History: with advice, and the way to act on it. */
export function PatientNote({ tellings, covered = false }: { tellings: readonly Telling[]; covered?: boolean }) {
  const needsHelp = tellings.some(({ kind }) => kind === 'needsHelp');
  // The offer of help stands in place of its finding, unless there is also a rise to tell.
  const others = tellings.filter(
    ({ kind, finding }) => kind !== 'needsHelp' || (!covered && finding.shift?.direction === 'worse'),
  );
  return (
    <>
      {needsHelp && <MoodSupport />}
      <FindingNote notes={covered ? withoutFigures(others) : others} withAdvice>
        {!needsHelp && others.some(({ isConcern }) => isConcern) && <CallButton to="team" />}
      </FindingNote>
    </>
  );
}
