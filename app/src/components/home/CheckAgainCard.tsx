import { dayIn } from '@ms-monitoring/core/calendar';
import { checkAgainOf } from '@ms-monitoring/core/trends/checkAgain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { recordOf } from '../../config/tasks';
import { usePatient } from '../../contexts/PatientContext';
import { useCourses } from '../../hooks/useCourses';
import { useAllSessions } from '../../hooks/useSessions';
import { formatDay } from '../../utils/format';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { IconLine } from '../common/IconLine';
import { Column } from '../common/Layout';
import { Notice } from '../common/Notice';
import { CallButton } from '../profile/CallButton';

/** Invites an early retest after a suspect result. It holds no score, and moves no due date. */
export function CheckAgainCard({ now }: { now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { schedule, timeZone } = usePatient().scheduleFacts;
  const today = dayIn(timeZone, now);
  const checks = useCourses(useAllSessions(), timeZone).flatMap((course) => {
    const isPaused = schedule.some(({ taskType, paused }) => paused && taskType === course.taskType);
    const check = checkAgainOf(course, today, timeZone);
    return check && !isPaused ? { ...check, taskType: course.taskType } : [];
  });
  if (checks.length === 0) return null;

  return (
    <Notice icon="repeat-outline" title={t('checkAgain.title')} message={t('checkAgain.why')}>
      {checks.map(({ taskType, firstDay, lastDay }) => {
        const named = { task: t(`tasks.${taskType}`), date: formatDay(lastDay, 'weekday') };
        const isOpen = today >= firstDay;
        return (
          <Column key={taskType} gap="small">
            <IconLine
              icon={recordOf(taskType).icon}
              text={t(isOpen ? 'checkAgain.by' : 'checkAgain.fromTomorrow', named)}
            />
            {isOpen && (
              <ActionButton
                label={t('checkAgain.take', named)}
                onPress={() => navigation.navigate('Task', { taskType })}
              />
            )}
          </Column>
        );
      })}
      <AppText>{t('checkAgain.call')}</AppText>
      <CallButton to="team" />
    </Notice>
  );
}
