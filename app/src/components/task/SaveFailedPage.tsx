import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { ActionButton } from '../common/ActionButton';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';

export function SaveFailedPage({ title, onRetry }: { title: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useLeaveGuard(true, t('task.discardMessage'));
  return (
    <Page
      title={title}
      onBack={navigation.goBack}
      footer={<ActionButton label={t('common.tryAgain')} onPress={onRetry} />}
    >
      <Notice tone="bad" title={t('task.saveFailedTitle')} message={t('task.saveFailed')} />
      {dialog}
    </Page>
  );
}
