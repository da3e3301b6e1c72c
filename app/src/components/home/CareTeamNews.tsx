import { DAY_MS } from '@ms-monitoring/core/calendar';
import { openRequests } from '@ms-monitoring/core/testRequests';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { recordOf } from '../../config/tasks';
import { usePatient } from '../../contexts/PatientContext';
import { useAllSessions } from '../../hooks/useSessions';
import { formatInstant } from '../../utils/format';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';

/** The tests that a clinician has asked for, until each is taken. */
export function RequestedTests() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, consent, scheduleFacts, history } = usePatient();
  const sessions = useAllSessions();
  if (!consent.sharing || !sessions || history !== 'known') return null;
  return openRequests(account.testRequests ?? [], sessions, scheduleFacts.schedule).map(
    ({ taskType, requestedAt, requestedBy }) => (
      <Notice
        key={taskType}
        icon={recordOf(taskType).icon}
        title={t('careTeam.requestTitle', { task: t(`tasks.${taskType}`) })}
        message={t('careTeam.request', {
          name: requestedBy,
          date: formatInstant(requestedAt, 'medium', scheduleFacts.timeZone),
        })}
      >
        <ActionButton label={t('careTeam.takeIt')} onPress={() => navigation.navigate('Task', { taskType })} />
      </Notice>
    ),
  );
}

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
      icon="eye-outline"
      title={name ? t('careTeam.lookedBy', { name, date }) : t('careTeam.looked', { date })}
      message={t('careTeam.callIf')}
    />
  );
}
