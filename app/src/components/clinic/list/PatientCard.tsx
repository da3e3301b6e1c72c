import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatInstant } from '../../../utils/format';
import { AppText } from '../../common/AppText';
import { Row } from '../../common/Layout';
import { FirstMarks, FollowUpFlag, TestsFlag, type RowFacts } from './RowParts';

export function PatientCard(facts: RowFacts) {
  const { t } = useTranslation();
  const { initials, reference, lastSessionAt } = facts.patient;
  return (
    <>
      <Row gap="small" wrap style={styles.head}>
        <AppText variant="heading">{initials}</AppText>
        <AppText variant="caption" tone="muted" style={styles.reference}>
          {t('clinic.reference', { reference })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {lastSessionAt
            ? t('clinic.lastSession', { date: formatInstant(lastSessionAt, 'medium', facts.timeZone) })
            : t('clinic.noSession')}
        </AppText>
      </Row>
      <FirstMarks {...facts} />
      <Row gap="tight" wrap>
        <FollowUpFlag {...facts} />
        <TestsFlag {...facts} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ head: { rowGap: 0 }, reference: { flexGrow: 1 } });
