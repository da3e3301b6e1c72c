import { isAboutErasedPatient, type AuditEntry } from '@ms-monitoring/core/api/audit';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useAtDesk } from '../../hooks/useAtDesk';
import { formatInstant } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';

const COLUMNS = [
  ['at', 4],
  ['actor', 4],
  ['action', 8],
  ['patient', 3],
] as const;

function cellsOf(t: TFunction, entry: AuditEntry, timeZone?: string) {
  const { actor, role, patientReference: reference } = entry;
  const withoutReference = isAboutErasedPatient(entry) ? t('audit.erasedPatient') : '';
  return {
    at: formatInstant(entry.at, 'dateTime', timeZone),
    actor: actor === 'staff' ? entry.actorName : t(`audit.actors.${actor}`),
    action: t(`audit.actions.${entry.action}`, {
      detail: entry.detail || t('audit.erasedAddress'),
      role: role ? t(`roles.${role}`) : '',
    }),
    patient: reference ? t('clinic.reference', { reference }) : withoutReference,
  };
}

const Entry = memo(function Entry({
  entry,
  timeZone,
  inTable,
}: {
  entry: AuditEntry;
  timeZone?: string;
  inTable: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cells = cellsOf(t, entry, timeZone);
  return inTable ? (
    <Row role="row" style={[styles.row, styles.ruled]}>
      {COLUMNS.map(([column, flex]) => (
        <AppText key={column} role="cell" selectable tone={column === 'at' ? 'muted' : 'text'} style={{ flex }}>
          {cells[column]}
        </AppText>
      ))}
    </Row>
  ) : (
    <Column role="listitem" accessible gap="hair" style={styles.ruled}>
      <AppText variant="strong">{cells.actor}</AppText>
      <AppText>{cells.action}</AppText>
      {cells.patient !== '' && <AppText>{cells.patient}</AppText>}
      <AppText variant="caption" tone="muted">
        {cells.at}
      </AppText>
    </Column>
  );
});

/** A table on a desk, and a list on a phone. */
export function AuditRows({ entries, timeZone }: { entries: AuditEntry[]; timeZone?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inTable = useAtDesk();
  return (
    <View role={inTable ? 'table' : 'list'} aria-label={t('audit.title')}>
      {inTable && (
        <Row role="row" style={styles.row}>
          {COLUMNS.map(([column, flex]) => (
            <AppText key={column} role="columnheader" variant="badge" tone="muted" style={{ flex }}>
              {t(`audit.columns.${column}`)}
            </AppText>
          ))}
        </Row>
      )}
      {entries.map((entry) => (
        <Entry key={entry.id} entry={entry} timeZone={timeZone} inTable={inTable} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { alignItems: 'flex-start', paddingVertical: SPACE.small },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline, paddingVertical: SPACE.small },
}));
