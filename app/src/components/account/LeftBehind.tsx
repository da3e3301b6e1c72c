import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAuthSession } from '../../contexts/AuthContext';
import { storesLeftBehind } from '../../data/leftBehind';
import type { Vault } from '../../data/vault';
import { useConfirm } from '../../hooks/useConfirm';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { FailureText } from '../common/FailureText';
import { Column } from '../common/Layout';

/** Needs no sign-in, because the account may have been deleted from another device. */
export function LeftBehind() {
  const { t } = useTranslation();
  const { device } = useAuthSession();
  const { confirm, dialog } = useConfirm();
  const { data: stores = [], refetch } = useQuery({
    queryKey: ['leftBehind'],
    queryFn: () => storesLeftBehind(device),
    gcTime: 0,
  });
  const wipe = useMutation({ mutationFn: (vault: Vault) => vault.wipe(), onSettled: () => refetch() });

  async function askToRemove({ vault, onlyHereCount: count }: (typeof stores)[number]) {
    const confirmed = await confirm({
      title: t('leaving.removal.title'),
      message: count > 0 ? t('leaving.onlyHereSignedOut', { count }) : t('leaving.noneOnlyHere'),
      confirmLabel: t('leaving.removal.confirm'),
      destructive: true,
    });
    if (confirmed) wipe.mutate(vault);
  }

  return (
    <>
      {stores.map((store) => (
        <Column key={store.vault.userId} gap="hair">
          <AppText variant="caption" tone="muted" centred>
            {stores.length > 1 && store.addressHint
              ? t('leaving.leftBehindBy', { address: store.addressHint })
              : t('leaving.leftBehind')}
          </AppText>
          <ActionButton kind="quiet" label={t('leaving.remove')} onPress={() => askToRemove(store)} />
        </Column>
      ))}
      <FailureText error={wipe.error} />
      {dialog}
    </>
  );
}
