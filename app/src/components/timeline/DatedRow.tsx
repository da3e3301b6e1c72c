import type { Day } from '@ms-monitoring/core/calendar';
import type { TimelineKind } from '@ms-monitoring/core/reports/timeline';
import { Platform } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { formatDay } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { KindIcon } from './KindIcon';

interface DatedRowProps {
  kind: TimelineKind;
  day: Day;
  text: string;
  details: string[];
  selected: boolean;
  onPress: () => void;
}

export function DatedRow({ kind, day, text, details, selected, onPress }: DatedRowProps) {
  const styles = useStyles();
  const state = Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected };
  return (
    <Tappable {...state} onPress={onPress} style={[styles.row, selected && styles.selected]}>
      <KindIcon kind={kind} size={22} />
      <Column gap="hair" grow>
        <Row gap="small" wrap style={styles.head}>
          <AppText variant="strong">{text}</AppText>
          <AppText variant="caption">{formatDay(day)}</AppText>
        </Row>
        {details.map((detail, index) => (
          <AppText key={index} variant="caption" tone="muted">
            {detail}
          </AppText>
        ))}
      </Column>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACE.small,
    padding: SPACE.small,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  head: { justifyContent: 'space-between', rowGap: 0 },
}));
