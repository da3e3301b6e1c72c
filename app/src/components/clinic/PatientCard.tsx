import type { PatientRow } from '@ms-monitoring/core/api/clinic';
import { memo, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { formatInstant } from '../../utils/format';
import { AppText } from '../common/AppText';
import { TappableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Marks } from './Marks';

interface PatientCardProps {
  patient: PatientRow;
  timeZone: string;
  selected: boolean;
  /** False while another row is open, so that Tab goes straight on to its record. */
  tabStop: boolean;
  onOpen: (id: string) => void;
}

function moveWithArrows(event: KeyboardEvent<HTMLElement>) {
  const { nextElementSibling, previousElementSibling } = event.currentTarget;
  const neighbour = { ArrowDown: nextElementSibling, ArrowUp: previousElementSibling }[event.key];
  if (!(neighbour instanceof HTMLElement)) return;
  event.preventDefault();
  neighbour.focus();
}

export const PatientCard = memo(function PatientCard({
  patient,
  timeZone,
  selected,
  tabStop,
  onOpen,
}: PatientCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, initials, reference, lastSessionAt } = patient;
  return (
    <TappableCard
      testID="patient-row"
      aria-current={selected}
      {...(Platform.OS === 'web' && { tabIndex: tabStop ? 0 : -1, onKeyDown: moveWithArrows })}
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
