import type { PatientRow } from '@ms-monitoring/core/api/clinic';
import { useTranslation } from 'react-i18next';
import { useReviewDraft } from '../../../hooks/useReviewDraft';
import { formatDay } from '../../../utils/format';
import { AppText } from '../../common/AppText';
import { Badge } from '../../common/Badge';
import { Row } from '../../common/Layout';
import { MarkLine } from '../MarkLine';
import { markLinesOf } from '../markLines';

export interface RowFacts {
  patient: PatientRow;
  clinicianId: string;
  timeZone: string;
  assignee?: string;
}

const MARKS_IN_A_ROW = 2;

export function FirstMarks({ patient, timeZone, oneLineEach }: RowFacts & { oneLineEach?: boolean }) {
  const { t } = useTranslation();
  const lines = markLinesOf(patient, timeZone);
  const more = lines.length - MARKS_IN_A_ROW;
  return lines.slice(0, MARKS_IN_A_ROW).map((line, index) => (
    <Row key={line.key} gap="small">
      <MarkLine line={line} numberOfLines={oneLineEach ? (lines.length > 1 ? 1 : MARKS_IN_A_ROW) : undefined} />
      {more > 0 && index === MARKS_IN_A_ROW - 1 && (
        <AppText variant="badge" tone="muted" style={{ flexShrink: 0 }}>
          {t('desk.moreMarks', { count: more })}
        </AppText>
      )}
    </Row>
  ));
}

export function TestsFlag({ patient: { overdue, silent } }: { patient: PatientRow }) {
  const { t } = useTranslation();
  if (!overdue && !silent) return null;
  const label = t(silent ? (overdue ? 'desk.overdueAndSilent' : 'desk.silent') : 'clinic.overdue');
  return <Badge tone="text" icon={silent ? 'volume-mute-outline' : 'time-outline'} label={label} />;
}

/** What the team itself has left open: a note that is not saved, or a day to look again. */
export function FollowUpFlag({ patient, clinicianId }: Pick<RowFacts, 'patient' | 'clinicianId'>) {
  const { t } = useTranslation();
  const [draft] = useReviewDraft(clinicianId, patient.id);
  if (draft.note.trim() !== '') return <Badge tone="accent" icon="create-outline" label={t('desk.unsavedNote')} />;
  return <LookAgainFlag patient={patient} />;
}

export function LookAgainFlag({ patient: { lookAgainOn, followUpDue } }: { patient: PatientRow }) {
  const { t } = useTranslation();
  if (!lookAgainOn) return null;
  const date = formatDay(lookAgainOn, 'short');
  if (followUpDue) return <Badge tone="accent" icon="alarm" label={t('desk.followUpDue', { date })} />;
  return <Badge icon="calendar-outline" label={t('desk.lookAgain', { date })} />;
}
