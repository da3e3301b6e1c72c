import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { notify } from './notify';

interface DialButtonProps {
  number: string;
  label: string;
  kind: 'secondary' | 'destructive';
}

export function DialButton({ number, ...look }: DialButtonProps) {
  const { t } = useTranslation();
  // In "+44 (0)20 ..." the bracketed zero is not dialled.
  const digits = number.replace(/^(\+[\d ]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
  const dial = () => openURL(`tel:${digits}`).catch(() => notify(t('help.callFailed'), 'error'));
  return <ActionButton {...look} role="link" icon="call-outline" onPress={dial} />;
}
