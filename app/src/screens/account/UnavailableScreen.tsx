import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { Page } from '../../components/common/Page';
import { EmptyState } from '../../components/common/States';
import { useAuth } from '../../contexts/AuthContext';

export function UnavailableScreen() {
  const { t } = useTranslation();
  const { retry } = useAuth();
  return (
    <Page footer={<ActionButton label={t('common.tryAgain')} onPress={retry} />}>
      <EmptyState
        level={1}
        icon="lock-closed-outline"
        title={t('signIn.unavailableTitle')}
        message={t('signIn.unavailable')}
      />
    </Page>
  );
}
