import type { TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import { least } from 'd3-array';
import { View, type GestureResponderEvent } from 'react-native';
import { RADIUS } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useTextScale } from '../../hooks/useTextScale';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { KindIcon } from './KindIcon';
import { layOut, rowCount, type StripScale } from './layOut';

const ICON_SIZE = 18;
const BAR_HEIGHT = 4;

export interface TimelineStripProps extends StripScale {
  /** Those of the period shown. */
  entries: readonly TimelineEntry[];
  selectedId?: string;
  onChoose: (entry: TimelineEntry) => void;
}

/** Icons and spans on a chart's time scale. Like the chart it is one target, and a touch picks the nearest. */
export function TimelineStrip({ entries, x, width, selectedId, onChoose }: TimelineStripProps) {
  const styles = useStyles();
  const size = ICON_SIZE * useTextScale();
  const rowHeight = size + 2 * BAR_HEIGHT;
  const placed = layOut(entries, { x, width }, size, selectedId);

  function chooseNearest({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const nearest = least(placed, ({ left, right, row }) =>
      Math.hypot(Math.max(0, left - locationX, locationX - right), (row + 0.5) * rowHeight - locationY),
    );
    if (nearest) onChoose(nearest.entry);
  }

  return (
    // Keyboards and screen readers have the same entries as a list.
    <View
      aria-hidden
      testID="timeline-strip"
      onStartShouldSetResponder={() => true}
      onResponderRelease={chooseNearest}
      style={[styles.strip, { height: rowCount(placed) * rowHeight }]}
    >
      {placed.map(({ entry, row, label: { name, nameFirst, ...label }, bar }) => (
        <View key={entry.id} style={[styles.item, { top: row * rowHeight, height: rowHeight }]}>
          <Row gap="tight" style={[styles.label, label, nameFirst && styles.reversed]}>
            <View>
              <KindIcon kind={entry.kind} size={size} />
              {entry.id === selectedId && <View style={styles.chosen} />}
            </View>
            {name && (
              <AppText variant="badge" numberOfLines={1}>
                {name}
              </AppText>
            )}
          </Row>
          {bar && <View style={[styles.bar, bar]} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { userSelect: 'none', cursor: 'pointer' },
  item: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  label: { position: 'absolute', top: 0, bottom: BAR_HEIGHT / 2 },
  reversed: { flexDirection: 'row-reverse' },
  chosen: { position: 'absolute', inset: -4, borderRadius: RADIUS.round, borderWidth: 1.5, borderColor: colors.text },
  bar: {
    position: 'absolute',
    bottom: 0,
    height: BAR_HEIGHT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
