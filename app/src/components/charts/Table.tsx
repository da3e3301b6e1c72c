import { View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { AppText } from '../common/AppText';

export interface TableCell {
  text: string;
  notes?: string[];
}

interface TableProps {
  label: string;
  columns: readonly string[];
  rows: readonly (readonly TableCell[])[];
}

export function Table({ label, columns, rows }: TableProps) {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        {columns.map((column) => (
          <AppText key={column} role="columnheader" variant="badge" tone="muted" style={styles.cell}>
            {column}
          </AppText>
        ))}
      </View>
      {rows.map((cells, rowIndex) => (
        // Phones have no tables for screen readers, so there a row is read as one item.
        <View key={rowIndex} accessible role="row" style={[styles.row, styles.ruled]}>
          {cells.map(({ text, notes = [] }, index) => (
            <View key={index} role={index === 0 ? 'rowheader' : 'cell'} style={styles.cell}>
              <AppText variant={index === 0 ? 'caption' : 'strong'}>{text}</AppText>
              {notes.map((note) => (
                <AppText key={note} variant="caption" tone="muted">
                  {note}
                </AppText>
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.small, paddingVertical: SPACE.small },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  cell: { flex: 1 },
}));
