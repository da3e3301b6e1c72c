import { dialString } from '@ms-monitoring/core/phoneNumber';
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
  const dial = () => openURL(`tel:${dialString(number)}`).catch(() => notify(t('help.callFailed'), 'error'));
  return <ActionButton {...look} role="link" icon="call-outline" onPress={dial} />;
}
