import { dayIn } from '@ms-monitoring/core/calendar';
import { takenBackIds } from '@ms-monitoring/core/reports/report';
import { openQuestions, type Story } from '@ms-monitoring/core/reports/timeline';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card, Overline } from '../common/Card';
import { DialButton } from '../common/DialButton';
import { Row } from '../common/Layout';
import { ShortList } from '../common/ShortList';
import { ReportText } from './ReportText';

interface ReportsCardProps {
  /** Its reports are in order of receipt. */
  story: Story;
  /** How many of them the last review covered. */
  reviewedCount: number;
  timeZone: string;
}

/** For the clinician: what the patient has reported, newest first, and what they want to ask. */
export function ReportsCard({ story, reviewedCount, timeZone }: ReportsCardProps) {
  const { t } = useTranslation();
  const questions = openQuestions(story, dayIn(timeZone, useNow()), timeZone);
  const changes = story.reports.filter((report) => report.kind === 'change').reverse();
  const unreviewed = new Set(story.reports.slice(reviewedCount).filter(({ kind }) => kind === 'change'));
  const takenBack = takenBackIds(story.reports);
  return (
    <Card title={t('reports.fromPatient')} testID="reports">
      {changes.length === 0 && <AppText tone="muted">{t('reports.noneReceived')}</AppText>}
      {/* A review clears what was on screen, so nothing new is folded away. */}
      <ShortList items={changes} atFirst={Math.max(1, unreviewed.size)}>
        {(report) => (
          <ReportText key={report.id} report={report} timeZone={timeZone}>
            <Row gap="small" wrap>
              {takenBack.has(report.id) ? (
                <Badge icon="arrow-undo-outline" label={t('reports.takenBackByPatient')} />
              ) : (
                unreviewed.has(report) && <Badge icon="ellipse" tone="bad" label={t('reports.unreviewed')} />
              )}
            </Row>
            {report.callBack && !takenBack.has(report.id) && (
              <Row>
                <DialButton
                  kind="secondary"
                  number={report.callBack}
                  label={t('reports.callBack', { number: report.callBack })}
                />
              </Row>
            )}
          </ReportText>
        )}
      </ShortList>
      {questions.length > 0 && <Overline>{t('reports.questions')}</Overline>}
      <ShortList items={questions} atFirst={5}>
        {(question) => <ReportText key={question.id} report={question} timeZone={timeZone} />}
      </ShortList>
    </Card>
  );
}
