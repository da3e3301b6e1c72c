import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCramped } from '../../hooks/useCramped';
import { useInstallation } from '../../services/webApp/installation';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { InstallPicture } from './InstallPicture';

const STEPS = ['menu', 'add', 'open'] as const;

/** One button where the browser can install by itself, or else the steps for this phone. */
export function InstallGuide() {
  const { t } = useTranslation();
  const { phone, prompt, isDone } = useInstallation();
  const Step = useCramped() ? Column : Row;
  if (isDone) return <Notice tone="good" message={t('install.done')} />;
  if (prompt) return <ActionButton icon="add-circle-outline" label={t('install.now')} onPress={prompt} />;
  if (!phone) return null;
  return (
    <Card role="list">
      {STEPS.map((step, index) => (
        <Step key={step} role="listitem">
          <InstallPicture phone={phone} step={step} />
          <Column gap="hair" style={styles.words}>
            <AppText variant="overline" tone="accent">
              {t('common.stepOf', { step: index + 1, total: STEPS.length })}
            </AppText>
            <AppText>{t(step === 'open' ? 'install.open' : `install.steps.${phone}.${step}`)}</AppText>
          </Column>
        </Step>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
