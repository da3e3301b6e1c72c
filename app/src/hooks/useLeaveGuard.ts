import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Asks before leaving a screen that holds something unsaved. Render what it returns. */
export function useLeaveGuard(unsaved: boolean, message?: string): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, dialog } = useConfirm();
  usePreventRemove(unsaved, async ({ data }) => {
    const confirmed = await confirm({
      title: t('common.discardTitle'),
      message: message ?? t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (confirmed) navigation.dispatch(data.action);
  });
  return dialog;
}
