import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/account/SignOutButton';
import { ActionButton } from '../../components/common/ActionButton';
import { Page } from '../../components/common/Page';
import { EmptyState } from '../../components/common/States';

export function CannotContinueScreen({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  return (
    <Page
      footer={
        <>
          <SignOutButton kind="main" />
          <ActionButton kind="quiet" label={t('consent.startAgain')} onPress={onBack} />
        </>
      }
    >
      <EmptyState
        level={1}
        icon="hand-left-outline"
        title={t('consent.cannotContinueTitle')}
        message={t('consent.cannotContinue')}
      />
    </Page>
  );
}
