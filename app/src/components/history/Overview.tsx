import type { TaskType } from '@ms-monitoring/core/tasks';
import type { TaskCourse } from '@ms-monitoring/core/trends/course';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { recordOf } from '../../config/tasks';
import { textsOf } from '../../locales/i18n';
import { validationNotes } from '../charts/wording';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { NoteTitle } from '../findings/FindingNote';
import { headlineOf } from '../findings/headline';
import { SparklineCard } from './SparklineCard';
import type { PeriodChoice } from './usePeriodChoice';

interface OverviewProps {
  courses: readonly TaskCourse[];
  choice: PeriodChoice;
  onOpen: (taskType: TaskType) => void;
}

/** One card for each task, with its finding in words. */
export function Overview({ courses, choice, onOpen }: OverviewProps) {
  const { t } = useTranslation();
  const cards = courses.map((course) => {
    const { taskType } = course;
    const { trend, focus, tellings } = headlineOf(course, choice.period.timeZone);
    if (!trend) return null;
    const { id } = trend.measure;
    const latest = trend.series.flatMap(({ points }) => points.at(-1)?.session ?? []);
    const captions = [
      ...(id in textsOf('subjects') && !focus && latest.length > 0 ? [t(`measures.${id}`)] : []),
      ...validationNotes(latest),
    ];
    const support = tellings.find(({ kind }) => kind === 'needsHelp');
    const notes = support ? [{ ...support, title: t('history.support') }] : tellings;
    return (
      <SparklineCard
        key={taskType}
        testID={`overview-${taskType}`}
        title={t(`tasks.${taskType}`)}
        icon={recordOf(taskType).icon}
        {...{ trend, focus, choice }}
        style={styles.card}
        onPress={() => onOpen(taskType)}
      >
        {notes.map((note) => (
          <NoteTitle key={note.finding.seriesId} note={note} />
        ))}
        {captions.map((text) => (
          <AppText key={text} variant="caption" tone="muted">
            {text}
          </AppText>
        ))}
      </SparklineCard>
    );
  });
  return (
    <Row role="tabpanel" aria-label={t('history.overview')} wrap style={styles.cards}>
      {cards}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 300, justifyContent: 'flex-start' },
});
