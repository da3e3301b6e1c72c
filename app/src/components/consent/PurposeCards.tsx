import { PURPOSES, type ConsentChoices, type Purpose } from '@ms-monitoring/core/api/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconLine } from '../common/IconLine';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { ToggleRow } from '../common/ToggleRow';

const POINTS = {
  monitoring: [
    ['measures', 'pulse-outline'],
    ['reports', 'chatbubble-outline'],
  ],
  sharing: [
    ['sent', 'lock-closed-outline'],
    ['events', 'medkit-outline'],
    ['moving', 'business-outline'],
  ],
  reminders: [
    ['neutral', 'notifications-outline'],
    ['email', 'mail-outline'],
  ],
} as const;

function Details({ purpose }: { purpose: Purpose }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t('consent.detailsOf', { purpose: t(`consent.${purpose}`) });
  return (
    <>
      <Tappable aria-label={label} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Row gap="tight">
          <AppText tone="accent">{t('consent.details')}</AppText>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
        </Row>
      </Tappable>
      {isOpen && (
        <Column style={styles.points}>
          {POINTS[purpose].map(([point, icon]) => (
            <IconLine key={point} icon={icon} text={t(`consent.points.${point}`)} />
          ))}
        </Column>
      )}
    </>
  );
}

interface PurposeCardsProps {
  facility: string;
  /** For someone who has been with a facility before this one. */
  hasEarlierHistory?: boolean;
  choices: ConsentChoices;
  onChange: (purpose: Purpose, isOn: boolean) => void;
}

/** The consent text of `CONSENT_VERSION`. What it says changes only with a new version. */
export function PurposeCards({ facility, hasEarlierHistory, choices, onChange }: PurposeCardsProps) {
  const { t } = useTranslation();
  return PURPOSES.map((purpose) => (
    <Card key={purpose} style={styles.card}>
      <Column gap="small">
        <ToggleRow
          label={t(`consent.${purpose}`)}
          hint={t(`consent.${purpose}Purpose`, { facility })}
          value={choices[purpose]}
          onChange={(isOn) => onChange(purpose, isOn)}
        />
        {purpose === 'sharing' && hasEarlierHistory && (
          <IconLine icon="time-outline" text={t('consent.earlierHistory', { facility })} />
        )}
        {purpose === 'sharing' && !choices.sharing && (
          <IconLine icon="phone-portrait-outline" text={t('consent.noBackup')} />
        )}
      </Column>
      <Details purpose={purpose} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.tight },
  points: { paddingBottom: SPACE.gap },
});
