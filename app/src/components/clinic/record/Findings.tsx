import { isUrgent, markKey, needsAttention } from '@ms-monitoring/core/api/marks';
import { standing } from '@ms-monitoring/core/reports/report';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/metrics';
import { useDesk } from '../../../contexts/DeskContext';
import { formatInstant } from '../../../utils/format';
import { AppText } from '../../common/AppText';
import { Card, Overline } from '../../common/Card';
import { Row } from '../../common/Layout';
import { Tappable } from '../../common/Tappable';
import { markFacts } from '../../findings/markWording';
import { tellTask } from '../../findings/wording';
import { LookAgainFlag, TestsFlag } from '../list/RowParts';
import { MarkLine } from '../MarkLine';
import { lineOfMark } from '../markLines';
import { OpenReport } from './OpenReport';
import type { RecordParts } from './recordParts';
import { OpenRequests } from './TestRequests';

interface FindingsProps extends Omit<RecordParts, 'choice'> {
  onOpen: (taskType: TaskType) => void;
}

/** What awaits review. A loss that has been reviewed and goes on is told too, so that "no marks" never reassures. */
export function Findings({ record, courses, onOpen }: FindingsProps) {
  const { t } = useTranslation();
  const timeZone = useDesk().facility.timezone;
  const { detail, story } = record;
  const { attention, reviewed } = detail;
  const reports = standing('change', story.reports.slice(reviewed.reports)).reverse();
  const count = reports.length + attention.filter(needsAttention).length + Number(detail.followUpDue);
  const last = detail.reviews.find(({ undoneAt }) => !undoneAt);
  const lines = attention.map((mark) => ({ mark, line: lineOfMark(mark, timeZone) }));
  const unmarked = courses
    .flatMap((course) => tellTask(course, timeZone))
    .filter(({ isConcern, title }) => isConcern && !lines.some(({ line }) => line.text.includes(title)));

  return (
    <Card
      title={count > 0 ? t('record.toReview', { count }) : t(detail.updating ? 'desk.rowUpdating' : 'record.noMarks')}
      testID="findings"
      style={styles.card}
    >
      {reports.map((report) => (
        <OpenReport key={report.id} report={report} timeZone={timeZone} />
      ))}
      {lines.map(({ mark, line }) => (
        <Tappable key={markKey(mark)} onPress={() => onOpen(mark.taskType)}>
          <MarkLine line={line} facts={isUrgent(mark) ? markFacts(mark) : []} />
        </Tappable>
      ))}
      {unmarked.length > 0 && <Overline>{t('record.alsoFound')}</Overline>}
      {unmarked.map(({ title, facts, finding }) => (
        <Tappable key={title} onPress={() => onOpen(finding.measure.taskType)}>
          <MarkLine line={{ text: title, look: 'unmarked' }} facts={facts.slice(0, 1)} />
        </Tappable>
      ))}
      <OpenRequests record={record} />
      <Row gap="small" wrap>
        <LookAgainFlag patient={detail} />
        <TestsFlag patient={detail} />
        <AppText variant="caption" tone="muted">
          {last
            ? t('review.last', {
                date: formatInstant(last.at, 'medium', timeZone),
                outcome: t(last.outcome ? `review.outcomes.${last.outcome}` : 'review.noOutcome'),
              })
            : t('review.none')}
        </AppText>
      </Row>
      {last && last.note !== '' && (
        <AppText variant="caption" tone="muted" numberOfLines={3}>
          {t('record.copy.note', { note: last.note })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.small } });
