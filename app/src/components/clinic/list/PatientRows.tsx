import type { PatientRow } from '@ms-monitoring/core/api/clinic';
import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type View } from 'react-native';
import { SPACE } from '../../../constants/metrics';
import { themedStyles } from '../../../contexts/AppearanceContext';
import { useDesk } from '../../../contexts/DeskContext';
import { useAtDesk } from '../../../hooks/useAtDesk';
import { Card, TappableCard } from '../../common/Card';
import { Column } from '../../common/Layout';
import { Tappable } from '../../common/Tappable';
import { PatientCard } from './PatientCard';
import type { RowFacts } from './RowParts';
import { TableCells, TableHead } from './TableCells';

interface RowProps extends RowFacts {
  atDesk: boolean;
  /** One row is, so that Tab passes the list in one step. */
  tabStop: boolean;
  takesFocus: boolean;
  onOpen: (id: PatientRow['id']) => void;
}

function moveWithArrows(event: KeyboardEvent<HTMLElement>) {
  const { nextElementSibling, previousElementSibling } = event.currentTarget;
  const neighbour = { ArrowDown: nextElementSibling, ArrowUp: previousElementSibling }[event.key];
  if (!(neighbour instanceof HTMLElement)) return;
  event.preventDefault();
  neighbour.focus();
}

const ListRow = memo(function ListRow({ atDesk, tabStop, takesFocus, onOpen, ...facts }: RowProps) {
  const styles = useStyles();
  const ref = useRef<View>(null);
  const [hovered, setHovered] = useState(false);
  useEffect(() => {
    if (takesFocus && Platform.OS === 'web') ref.current?.focus();
  }, [takesFocus]);
  const target = {
    ref,
    testID: 'patient-row',
    onPress: () => onOpen(facts.patient.id),
    ...(Platform.OS === 'web' && ({ tabIndex: tabStop ? 0 : -1, onKeyDown: moveWithArrows } as const)),
  };

  return atDesk ? (
    <Tappable
      {...target}
      role="row"
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[styles.row, hovered && styles.hovered]}
    >
      <TableCells {...facts} />
    </Tappable>
  ) : (
    <TappableCard {...target} style={styles.card}>
      <PatientCard {...facts} />
    </TappableCard>
  );
});

/** A table on a desk, and cards on a phone. Coming back from a record, the keyboard is where it left off. */
export function PatientRows({ onOpen }: Pick<RowProps, 'onOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const atDesk = useAtDesk();
  const isShown = useIsFocused();
  const { rows, facility, clinicianId, nameOf } = useDesk();
  const [openedId, setOpenedId] = useState<string>();
  const open = useCallback(
    (id: string) => {
      setOpenedId(id);
      onOpen(id);
    },
    [onOpen],
  );
  // Once its row has gone, it must not take the keyboard from the search on coming back.
  if (openedId && !rows.some(({ id }) => id === openedId)) setOpenedId(undefined);

  const listed = rows.map((patient) => (
    <ListRow
      key={patient.id}
      {...{ patient, atDesk, clinicianId }}
      timeZone={facility.timezone}
      assignee={nameOf(patient.assigneeId)}
      tabStop={patient.id === (openedId ?? rows[0]?.id)}
      takesFocus={isShown && patient.id === openedId}
      onOpen={open}
    />
  ));
  if (!atDesk) return <Column gap="small">{listed}</Column>;
  return (
    <Card role="grid" aria-label={t('tabs.Patients')} style={styles.table}>
      <TableHead />
      {listed}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  table: { padding: 0, gap: 0, overflow: 'hidden' },
  row: { borderTopWidth: 1, borderColor: colors.hairline, outlineOffset: -3 },
  hovered: { backgroundColor: colors.raised },
  card: { gap: SPACE.tight, padding: SPACE.gap },
}));
