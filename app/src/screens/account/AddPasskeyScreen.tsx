import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/account/SignOutButton';
import { ActionButton } from '../../components/common/ActionButton';
import { FailureText } from '../../components/common/FailureText';
import { Page } from '../../components/common/Page';
import { EmptyState } from '../../components/common/States';
import { useAuthSession } from '../../contexts/AuthContext';
import { clearInvitation } from '../../hooks/useInvitation';
import { addPasskey } from '../../services/device/passkeys';

/** All that an e-mailed code opens, where staff must sign in by passkey. */
export function AddPasskeyScreen() {
  const { t } = useTranslation();
  const auth = useAuthSession();
  const add = useMutation({
    async mutationFn() {
      await addPasskey();
      clearInvitation();
      await auth.leave('passkeyAdded');
    },
  });
  return (
    <Page
      footer={
        <>
          <FailureText error={add.error} />
          <ActionButton icon="add" label={t('passkeys.add')} busy={add.isPending} onPress={add.mutate} />
          <SignOutButton kind="quiet" />
        </>
      }
    >
      <EmptyState level={1} icon="key-outline" title={t('passkeyRule.addTitle')} message={t('passkeyRule.add')} />
    </Page>
  );
}
