import { followedMeasures } from '@ms-monitoring/core/trends/comparable';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import type { Timed } from '@ms-monitoring/core/trends/timeline';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { formatInstant } from '../../utils/format';
import { t } from '../../locales/i18n';
import { reasonText, valueText } from '../../utils/wording';
import { contextText, numberText } from '../charts/wording';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { seriesName } from '../findings/names';
import type { ShownSession } from './types';

const FIRST_ROWS = 6;
const MORE_ROWS = 20;
const SHARING_ICONS = { pending: 'time-outline', notShared: 'eye-off-outline', refused: 'warning-outline' } as const;

function leadScoreText(session: ShownSession): string {
  const [measure] = followedMeasures(session.taskType);
  const scores = measure?.series.flatMap(({ id, read }) => {
    const value = read(session);
    if (value === undefined) return [];
    return id === 'all'
      ? valueText(measure, value)
      : `${seriesName(session.taskType, id)}\u00a0${numberText(measure, value)}`;
  });
  return scores?.join(' · ') || t('result.noValue');
}

interface SessionRowProps extends Timed<ShownSession> {
  isRepeat: boolean;
  timeZone: string;
  onOpen: (id: string) => void;
}

const SessionRow = memo(function SessionRow({ session, at, isRepeat, timeZone, onOpen }: SessionRowProps) {
  const styles = useStyles();
  const { reason, sharing = 'synced' } = session;
  const badges = [
    session.context.length > 0 && <Badge key="context" label={contextText(session)} />,
    !reason && session.flags.length > 0 && <Badge key="flags" icon="flag-outline" label={t('history.hasNotes')} />,
    sharing !== 'synced' && <Badge key="sharing" icon={SHARING_ICONS[sharing]} label={t(`sharing.${sharing}`)} />,
  ].filter(Boolean);
  return (
    <Tappable testID="session-row" onPress={() => onOpen(session.id)} style={styles.row}>
      <Column gap="hair" grow>
        <AppText variant={reason ? 'body' : 'strong'}>{reason ? t('history.attempt') : leadScoreText(session)}</AppText>
        {reason && <AppText variant="caption">{reasonText(reason)}</AppText>}
        {isRepeat && <AppText variant="caption">{t('history.repeat')}</AppText>}
        <AppText variant="caption" tone="muted">
          {formatInstant(at, 'dateTime', timeZone)}
        </AppText>
        {badges.length > 0 && (
          <Row gap="tight" wrap>
            {badges}
          </Row>
        )}
      </Column>
      <Icon name="chevron-forward" tone="muted" size={20} />
    </Tappable>
  );
});

interface SessionListProps {
  /** One task's sessions and attempts, oldest first. */
  timeline: readonly Timed<ShownSession>[];
  /** The ids of those that are on the chart. */
  charted: ReadonlySet<string>;
  period: Period;
  onOpen: (id: string) => void;
}

/** The period's sessions, newest first. Asking for more goes on past the period, back to the very first. */
export function SessionList({ timeline: all, charted, period, onOpen }: SessionListProps) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<number>();
  const timeline = period.isCurrent ? all : all.filter(({ at }) => at < period.to);
  if (timeline.length === 0) return null;
  const inPeriod = within(period, timeline).length;
  const count = asked ?? Math.min(FIRST_ROWS, inPeriod);
  const showMore = () => setAsked(count < inPeriod ? Math.min(inPeriod, count + MORE_ROWS) : count + MORE_ROWS);
  const shown = timeline.slice(Math.max(0, timeline.length - count)).reverse();

  return (
    <Card title={t('history.sessions')}>
      <View>
        {shown.map(({ session, at }) => (
          <SessionRow
            key={session.id}
            session={session}
            at={at}
            isRepeat={!session.reason && !charted.has(session.id)}
            timeZone={period.timeZone}
            onOpen={onOpen}
          />
        ))}
      </View>
      {count < timeline.length && (
        <ActionButton
          kind="quiet"
          label={t(count < inPeriod ? 'history.showMore' : 'history.showEarlier')}
          onPress={showMore}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingVertical: SPACE.gap,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
