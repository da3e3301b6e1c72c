import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';

/** Under the tasks that are due. */
export function NoTestsToday({ allNoted }: { allNoted: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!allNoted) return <ActionButton kind="quiet" label={t('reports.noTests')} onPress={() => navigate('NoTests')} />;
  return (
    <Notice message={t('reports.noTestsNoted')}>
      <ActionButton kind="secondary" label={t('reports.sayWhat')} onPress={() => navigate('Report')} />
    </Notice>
  );
}
