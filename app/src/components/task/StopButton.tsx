import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/useConfirm';
import { IconButton } from '../common/IconButton';

/** Asks first, so that a stray touch cannot end a test. */
export function StopButton({ onStop }: { onStop: () => void }) {
  const { t } = useTranslation();
  const { confirm, dialog } = useConfirm();
  const ask = async () => {
    const confirmed = await confirm({
      title: t('task.stopTitle'),
      message: t('task.stopMessage'),
      confirmLabel: t('task.stopConfirm'),
      cancelLabel: t('task.stopCancel'),
      destructive: true,
    });
    if (confirmed) onStop();
  };
  return (
    <>
      <IconButton icon="close" label={t('task.stop')} onPress={ask} />
      {dialog}
    </>
  );
}
