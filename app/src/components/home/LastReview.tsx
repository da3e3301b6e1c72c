import { DAY_MS } from '@ms-monitoring/core/calendar';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { formatInstant } from '../../utils/format';
import { Notice } from '../common/Notice';

/** After this, an old review would say little about the results since. */
const NEWS_FOR_MS = 30 * DAY_MS;

/** Who looked and when. Having been looked at must not read as "all is well". */
export function LastReview({ now }: { now: Date }) {
  const { t } = useTranslation();
  const { account, scheduleFacts } = usePatient();
  const { reviewedAt, reviewedBy: name } = account;
  if (!reviewedAt || now.getTime() - Date.parse(reviewedAt) > NEWS_FOR_MS) return null;
  const date = formatInstant(reviewedAt, 'dateTime', scheduleFacts.timeZone);
  return (
    <Notice
      quiet
      icon="eye-outline"
      title={name ? t('careTeam.lookedBy', { name, date }) : t('careTeam.looked', { date })}
      message={t('careTeam.callIf')}
    />
  );
}
