import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { openNewVersion } from '../../services/webApp/upgrades';
import { ActionButton } from './ActionButton';

export function NewVersionButton({ kind }: { kind?: 'quiet' }) {
  const { t } = useTranslation();
  const open = useMutation({ mutationFn: openNewVersion });
  return <ActionButton kind={kind} label={t('upgrade.reload')} busy={open.isPending} onPress={open.mutate} />;
}
