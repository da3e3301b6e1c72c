import type { Session } from '@ms-monitoring/core/session/schema';
import { courseOf } from '@ms-monitoring/core/trends/course';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { chartedIds } from '../charts/stops';
import { IconLine } from '../common/IconLine';
import { PatientNote } from './PatientNote';
import { tellTask } from './wording';

interface ResultNoteProps {
  /** The result just taken. */
  session: Session;
  /** Its task's sessions, this one among them. */
  sessions: readonly Session[];
  timeZone: string;
  covered: boolean;
  hasWholeHistory: boolean;
}

export function ResultNote({ session, sessions, timeZone, covered, hasWholeHistory }: ResultNoteProps) {
  const { t } = useTranslation();
  const course = useMemo(() => {
    const upToIt = sessions.filter(({ endedAt }) => Date.parse(endedAt) <= Date.parse(session.endedAt));
    return courseOf(session.taskType, upToIt, timeZone);
  }, [session, sessions, timeZone]);
  const isCharted = chartedIds(course).has(session.id);
  // Calm words would be about the day's first result, or about a part of the history.
  const tellings = tellTask(course, timeZone).filter(({ isConcern }) => isConcern || (isCharted && hasWholeHistory));
  const isExplained =
    isCharted || covered || tellings.some(({ kind, finding }) => kind === 'drop' && finding.latest.isRepeat);
  return (
    <>
      <PatientNote tellings={tellings} covered={covered} />
      {!isExplained && <IconLine icon="today-outline" tone="muted" text={t('history.repeat')} />}
    </>
  );
}
