import type { PatientRow } from '@ms-monitoring/core/api/clinic';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { formatInstant } from '../../services/format';
import { AppText } from '../common/AppText';
import { TappableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Marks } from './Marks';

interface PatientCardProps {
  patient: PatientRow;
  timeZone: string;
  selected: boolean;
  onOpen: (id: string) => void;
}

export const PatientCard = memo(function PatientCard({ patient, timeZone, selected, onOpen }: PatientCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, initials, reference, lastSessionAt } = patient;
  return (
    <TappableCard
      testID="patient-row"
      aria-current={selected}
      onPress={() => onOpen(id)}
      style={[styles.card, selected && styles.selected]}
    >
      <Row>
        <Column gap="hair" grow>
          <Row gap="small" wrap>
            <AppText variant="heading">{initials}</AppText>
            <AppText tone="muted">{t('clinic.reference', { reference })}</AppText>
          </Row>
          <AppText tone="muted">
            {lastSessionAt
              ? t('clinic.lastSession', { date: formatInstant(lastSessionAt, 'medium', timeZone) })
              : t('clinic.noSession')}
          </AppText>
        </Column>
        <Icon name={selected ? 'chevron-forward-circle' : 'chevron-forward'} tone={selected ? 'accent' : 'muted'} />
      </Row>
      <Marks patient={patient} />
    </TappableCard>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.small, paddingVertical: SPACE.gap },
  selected: { borderColor: colors.accent },
}));
