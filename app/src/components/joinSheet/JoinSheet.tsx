import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS } from '../../constants/metrics';
import { printPage } from '../../services/device/print';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { FailureText } from '../common/FailureText';
import { Column } from '../common/Layout';
import { StepHeading } from '../common/StepHeading';
import { Sheet } from '../history/Sheet';
import { sheetOf, sheetPage, type SheetSource } from './sheetPage';

/** To turn towards a patient, or to print. */
export function JoinSheet({ onClose, ...source }: SheetSource & { onClose: () => void }) {
  const { t } = useTranslation();
  const sheet = sheetOf(source);
  const print = useMutation({ mutationFn: () => printPage(sheetPage(sheet), 'invitation') });
  return (
    <Sheet
      title={t('joinSheet.open')}
      onBack={onClose}
      maxWidth={560}
      footer={
        <>
          <FailureText error={print.error} />
          <ActionButton
            icon="print-outline"
            label={t('joinSheet.print')}
            busy={print.isPending}
            onPress={print.mutate}
          />
        </>
      }
    >
      <StepHeading centred title={sheet.name} subtitle={sheet.steps[0]} />
      <View accessible role="img" aria-label={sheet.qr.label} style={styles.qr}>
        <Svg width="100%" height="100%" viewBox={sheet.qr.viewBox}>
          <Path d={sheet.qr.path} fill="black" />
        </Svg>
      </View>
      <Column gap="hair" centred>
        <AppText tone="muted">{t('enrolment.code')}</AppText>
        <AppText variant="number" selectable>
          {sheet.code}
        </AppText>
      </Column>
      <Column gap="hair">
        <AppText tone="muted" centred>
          {t('joinSheet.typeInstead')}
        </AppText>
        <AppText variant="strong" centred selectable>
          {sheet.link}
        </AppText>
      </Column>
      <AppText variant="caption" tone="muted" centred>
        {sheet.expiry}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Black on white in both themes, as scanners expect.
  qr: { width: 280, height: 280, alignSelf: 'center', backgroundColor: 'white', borderRadius: RADIUS.card },
});
