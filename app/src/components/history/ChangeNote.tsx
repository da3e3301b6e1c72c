import type { Session } from '@ms-monitoring/core/session/schema';
import { headlineOf } from '@ms-monitoring/core/trends/finding';
import { taskTrends } from '@ms-monitoring/core/trends/trend';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CalmNote, HeadlineNote } from './HeadlineNote';

interface ChangeNoteProps {
  /** The result just taken. */
  session: Session;
  /** Its task's sessions, this one among them. */
  sessions: readonly Session[];
  timeZone: string;
}

export function ChangeNote({ session, sessions, timeZone }: ChangeNoteProps) {
  const { t } = useTranslation();
  const { counts, headline } = useMemo(() => {
    const upToIt = sessions.filter(({ endedAt }) => Date.parse(endedAt) <= Date.parse(session.endedAt));
    const trends = taskTrends(session.taskType, upToIt, timeZone);
    const newest = trends.flatMap(({ series }) => series.map(({ points }) => points.at(-1)));
    return { counts: newest.some((point) => point?.session.id === session.id), headline: headlineOf(trends) };
  }, [session, sessions, timeZone]);

  if (!headline) return null;
  if (!counts) return <CalmNote icon="today-outline" title={t('note.repeatTitle')} message={t('note.repeat')} />;
  return <HeadlineNote headline={headline} audience="patient" />;
}
