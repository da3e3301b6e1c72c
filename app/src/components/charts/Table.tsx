import { sum } from '@ms-monitoring/core/statistics';
import { View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useTextScale } from '../../hooks/useTextScale';
import { AppText } from '../common/AppText';
import { useWidth } from './useWidth';

/** Generous widths of one letter, in small text and in figures. */
const LETTER = { small: 8.5, strong: 11 };

interface TableCell {
  text: string;
  notes?: string[];
}

interface TableProps {
  label: string;
  columns: readonly string[];
  rows: readonly (readonly TableCell[])[];
}

const longestWord = (text: string) => Math.max(...text.split(' ').map(({ length }) => length));

/** What each column needs, so that no word or number breaks. */
const leastWidths = ({ columns, rows }: TableProps): number[] =>
  columns.map((column, index) =>
    rows.reduce(
      (widest, cells) => {
        const { text = '', notes = [] } = cells[index] ?? {};
        const letter = index === 0 ? LETTER.small : LETTER.strong;
        return Math.max(widest, longestWord(text) * letter, longestWord(notes.join(' ')) * LETTER.small);
      },
      longestWord(column) * LETTER.small,
    ),
  );

/** Where the columns do not fit side by side, each row becomes a short list. */
export function Table(props: TableProps) {
  const { label, columns, rows } = props;
  const styles = useStyles();
  const [width, measured] = useWidth();
  const scale = useTextScale();
  const widths = leastWidths(props).map((least) => least * scale);
  const stacked = sum(widths) + SPACE.small * (columns.length - 1) > width;
  const cellStyle = (index: number) => (stacked ? styles.line : { flexGrow: 1, flexBasis: widths[index] });

  return (
    <View {...measured} role="table" aria-label={label}>
      {!stacked && (
        <View role="row" style={[styles.row, styles.across]}>
          {columns.map((column, index) => (
            <AppText key={column} role="columnheader" variant="badge" tone="muted" style={cellStyle(index)}>
              {column}
            </AppText>
          ))}
        </View>
      )}
      {rows.map((cells, rowIndex) => (
        // Phones have no tables for screen readers, so there a row is read as one item.
        <View key={rowIndex} accessible role="row" style={[styles.row, styles.ruled, !stacked && styles.across]}>
          {cells.map(({ text, notes = [] }, index) => (
            <View key={index} role={index === 0 ? 'rowheader' : 'cell'} style={cellStyle(index)}>
              {stacked && index > 0 && (
                <AppText variant="caption" tone="muted">
                  {columns[index]}
                </AppText>
              )}
              <AppText variant={index === 0 && !stacked ? 'caption' : 'strong'}>{text}</AppText>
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
  row: { paddingVertical: SPACE.small },
  across: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.small },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.small },
}));
