import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/States';

export function MonitoringOff() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="pause-outline" title={t('task.monitoringOffTitle')} message={t('task.monitoringOff')}>
      <ActionButton kind="secondary" label={t('task.openMyData')} onPress={() => navigation.navigate('MyData')} />
    </EmptyState>
  );
}
