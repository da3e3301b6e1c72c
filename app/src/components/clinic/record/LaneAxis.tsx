import { clamp } from '@ms-monitoring/core/statistics';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../../constants/metrics';
import { themedStyles, useAppearance } from '../../../contexts/AppearanceContext';
import { formatInstant } from '../../../utils/format';
import { drawTimeAxis, type Frame } from '../../charts/drawFrame';
import { DrawingView } from '../../charts/DrawingView';
import { pointing, stepping } from '../../charts/cursorInput';
import { AppText } from '../../common/AppText';
import { Row } from '../../common/Layout';
import type { LaneLayout } from './lanes';

export const Months = memo(function Months({ layout: { period, x, width, insets, fontSize } }: { layout: LaneLayout }) {
  const { colors } = useAppearance();
  const label: Frame['label'] = (text, at, y, textAnchor) => ({
    text,
    x: at,
    y,
    textAnchor,
    fontSize,
    fill: colors.muted,
  });
  const { labels } = drawTimeAxis(period, x, {
    left: insets.left,
    right: width - insets.right,
    top: 0,
    bottom: 0,
    fontSize,
    label,
  });
  return <DrawingView drawing={{ width, height: 2 * fontSize, paths: [], labels }} />;
});

interface LaneAxisProps {
  layout: LaneLayout;
  stops: readonly number[];
  cursorAt?: number;
  reviewedAt?: number;
  onMove: (at?: number) => void;
  onPoint: (offset?: number) => void;
}

/** The months, which are also the handle by which a keyboard or a screen reader moves the cursor. */
export function LaneAxis({ layout, stops, cursorAt, reviewedAt, onMove, onPoint }: LaneAxisProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide, nameWidth, period } = layout;
  const index = cursorAt === undefined ? stops.length - 1 : stops.indexOf(cursorAt);
  const shown = cursorAt === undefined ? t('record.latest') : formatInstant(cursorAt, 'medium', period.timeZone);
  const slider = stepping({ index, count: stops.length, text: shown }, (to) =>
    onMove(stops[clamp(to, 0, stops.length - 1)]),
  );

  return (
    <Row wrap={!isWide} style={styles.axis}>
      <Row gap="tight" style={isWide ? { width: nameWidth } : styles.above}>
        {reviewedAt !== undefined && reviewedAt < period.to && (
          <>
            <View style={styles.swatch} />
            <AppText variant="caption" tone="muted">
              {t('record.sinceReview')}
            </AppText>
          </>
        )}
      </Row>
      <View
        {...(stops.length > 0 && { ...slider, ...pointing(onPoint), 'aria-label': t('record.cursor') })}
        style={styles.months}
      >
        <Months layout={layout} />
      </View>
      {isWide && (
        <AppText variant="overline" tone="accent" style={styles.date}>
          {shown}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  axis: { columnGap: 0, rowGap: 0 },
  above: { width: '100%', paddingTop: SPACE.small },
  swatch: { width: 28, height: 18, backgroundColor: colors.newWash, borderLeftWidth: 1, borderColor: colors.outline },
  months: { minHeight: TOUCH_TARGET, justifyContent: 'center', userSelect: 'none' },
  date: { flex: 1, textAlign: 'right' },
}));
