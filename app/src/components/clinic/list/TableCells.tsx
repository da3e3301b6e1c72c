import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type Role } from 'react-native';
import { SPACE } from '../../../constants/metrics';
import { useAtDesk } from '../../../hooks/useAtDesk';
import { useTextScale } from '../../../hooks/useTextScale';
import { formatInstant } from '../../../utils/format';
import { AppText } from '../../common/AppText';
import { Row } from '../../common/Layout';
import { FirstMarks, FollowUpFlag, TestsFlag, type RowFacts } from './RowParts';

/** The marks take what is left. */
const WIDTHS = { patient: 124, marks: 0, lastSession: 112, tests: 140, followUp: 176, assignee: 150 };
type ColumnName = keyof typeof WIDTHS;
const COLUMNS = Object.keys(WIDTHS) as ColumnName[];
const ALL_COLUMNS_FROM = 1200;

function Cells({ role, children }: { role: Role; children: (column: ColumnName) => ReactNode }) {
  const scale = useTextScale();
  const shown = useAtDesk(ALL_COLUMNS_FROM) ? COLUMNS : COLUMNS.filter((column) => column !== 'assignee');
  return (
    <Row style={styles.cells}>
      {shown.map((column) => (
        <View key={column} role={role} style={WIDTHS[column] ? { width: WIDTHS[column] * scale } : styles.rest}>
          {children(column)}
        </View>
      ))}
    </Row>
  );
}

export function TableHead() {
  const { t } = useTranslation();
  return (
    <View role="row" style={styles.head}>
      <Cells role="columnheader">
        {(column) => (
          <AppText variant="overline" tone="accent">
            {t(`desk.columns.${column}`)}
          </AppText>
        )}
      </Cells>
    </View>
  );
}

export function TableCells(facts: RowFacts) {
  const { t } = useTranslation();
  const { initials, reference, lastSessionAt } = facts.patient;
  const cells: Record<ColumnName, ReactNode> = {
    patient: (
      <Row gap="small">
        <AppText variant="strong" style={styles.initials}>
          {initials}
        </AppText>
        <AppText variant="caption" tone="muted">
          {reference}
        </AppText>
      </Row>
    ),
    marks: <FirstMarks {...facts} oneLineEach />,
    lastSession: (
      <AppText variant="caption" tone={lastSessionAt ? 'text' : 'muted'}>
        {lastSessionAt ? formatInstant(lastSessionAt, 'medium', facts.timeZone) : t('clinic.noSession')}
      </AppText>
    ),
    tests: <TestsFlag {...facts} />,
    followUp: <FollowUpFlag {...facts} />,
    assignee: (
      <AppText variant="caption" tone="muted" numberOfLines={1}>
        {facts.assignee}
      </AppText>
    ),
  };
  return <Cells role="cell">{(column) => cells[column]}</Cells>;
}

const styles = StyleSheet.create({
  head: { paddingVertical: SPACE.small },
  cells: { paddingHorizontal: SPACE.page },
  rest: { flex: 1 },
  initials: { minWidth: '30%' },
});
