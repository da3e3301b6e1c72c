import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { recordOf } from '../../config/tasks';
import { Overline } from '../common/Card';
import { MenuRow } from '../common/MenuRow';

/** The tasks without their due dates, for when those are not known. */
export function AnyTest() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Overline>{t('sync.testAnyway')}</Overline>
      {TASK_TYPES.map((taskType) => (
        <MenuRow
          key={taskType}
          icon={recordOf(taskType).icon}
          label={t(`tasks.${taskType}`)}
          onPress={() => navigation.navigate('Task', { taskType })}
        />
      ))}
    </>
  );
}
