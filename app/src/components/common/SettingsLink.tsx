import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

/** Opens the app's page in the system settings. Where that is not possible, as in a browser, it shows the way there. */
export function SettingsLink({ directions }: { directions: string }) {
  const { t } = useTranslation();
  const [byHand, setByHand] = useState(false);
  return (
    <>
      <ActionButton
        role="link"
        kind="secondary"
        icon="settings-outline"
        label={t('common.openSettings')}
        onPress={() => openSettings().catch(() => setByHand(true))}
      />
      {byHand && <AppText role="status">{directions}</AppText>}
    </>
  );
}
