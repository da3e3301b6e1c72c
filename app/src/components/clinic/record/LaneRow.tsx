import type { Session } from '@ms-monitoring/core/session/schema';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recordOf } from '../../../config/tasks';
import { SPACE } from '../../../constants/metrics';
import { themedStyles } from '../../../contexts/AppearanceContext';
import { pointing } from '../../charts/cursorInput';
import { SmallChart } from '../../charts/SmallChart';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Layout';
import { Tappable } from '../../common/Tappable';
import { Months } from './LaneAxis';
import { stopAt, type Lane, type LaneLayout } from './lanes';
import { LaneValues } from './LaneValues';

interface LaneRowProps {
  lane: Lane;
  layout: LaneLayout;
  newResults: readonly Session[];
  cursorAt?: number;
  reviewedAt?: number;
  lineAt?: number;
  onPoint: (offset?: number) => void;
  onOpen: () => void;
}

function LaneName({ lane: { taskType, tellings, caveats }, layout, newResults, onOpen }: LaneRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isConcern = tellings.some((telling) => telling.isConcern);
  return (
    <Tappable onPress={onOpen} style={[styles.name, layout.isWide ? { width: layout.nameWidth } : styles.nameAbove]}>
      <Row gap="tight" wrap style={styles.title}>
        <Icon name={recordOf(taskType).icon} size={20} />
        <AppText variant="strong">{t(`tasks.${taskType}`)}</AppText>
        <Icon name="chevron-forward" tone="muted" size={16} />
        {newResults.length > 0 && (
          <AppText variant="badge" tone="accent">
            {t('record.newResults', { count: newResults.length })}
          </AppText>
        )}
      </Row>
      <AppText variant={isConcern ? 'badge' : 'caption'} tone={isConcern ? 'text' : 'muted'}>
        {tellings.map(({ title }) => title).join('\n') || t('record.noResult')}
      </AppText>
      {caveats.length > 0 && (
        <AppText variant="caption" tone="muted">
          {t('findings.notValidated')}
        </AppText>
      )}
    </Tappable>
  );
}

export function LaneRow(props: LaneRowProps) {
  const styles = useStyles();
  const { lane, layout, newResults, cursorAt, reviewedAt, lineAt, onPoint, onOpen } = props;
  const { period, isWide, x, width, height, fontSize, insets } = layout;
  const stop = stopAt(lane, cursorAt);
  const values = (
    <LaneValues {...{ lane, layout, stop }} isNew={newResults.some(({ id }) => id === stop?.session.id)} />
  );

  return (
    <View testID={`lane-${lane.taskType}`} style={[styles.lane, !isWide && styles.stacked]}>
      <LaneName {...props} />
      {!isWide && values}
      <View
        {...pointing(onPoint)}
        // A finger moves the cursor here, and opens the chart by its name.
        onPointerUp={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && nativeEvent.button === 0 && onOpen()}
        style={[styles.chart, { width }]}
      >
        {reviewedAt !== undefined && reviewedAt < period.to && (
          <View style={[styles.through, styles.unreviewed, { left: x(reviewedAt), right: insets.right }]} />
        )}
        <SmallChart
          trend={lane.trend}
          lane={insets}
          focus={lane.tellings[0]?.finding.seriesId}
          {...{ period, height, fontSize, lineAt }}
        />
        {cursorAt !== undefined && (
          <View testID="cursor" style={[styles.through, styles.cursor, { left: x(cursorAt) }]} />
        )}
      </View>
      {isWide ? values : <Months layout={layout} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lane: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline },
  stacked: { flexWrap: 'wrap', paddingVertical: SPACE.tight },
  name: { paddingRight: SPACE.small },
  nameAbove: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  title: { rowGap: 0 },
  chart: { justifyContent: 'center', pointerEvents: 'box-only', cursor: 'pointer', userSelect: 'none' },
  through: { position: 'absolute', top: -1, bottom: 0, borderLeftWidth: 1 },
  unreviewed: { backgroundColor: colors.newWash, borderColor: colors.outline },
  cursor: { borderColor: colors.text },
}));
