import { entriesWithin } from '@ms-monitoring/core/reports/timeline';
import type { Period } from '@ms-monitoring/core/trends/period';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { ShortList } from '../common/ShortList';
import { DatedRow } from './DatedRow';
import { TimelineKey } from './TimelineKey';
import { TimelineStrip, type TimelineStripProps } from './TimelineStrip';
import { entryDetails, entryText } from './wording';

/** What happened in a chart's period: by date under it, and as a list, newest first. */
export const Timeline = memo(function Timeline({ period, entries, ...strip }: TimelineStripProps & { period: Period }) {
  const { t } = useTranslation();
  const [isListed, setListed] = useState(false);
  const shown = entriesWithin(period, entries);
  if (shown.length === 0) return null;
  const rows = isListed ? [...shown].reverse() : shown.filter(({ id }) => id === strip.selectedId);
  return (
    <Column gap="tight" testID="timeline">
      <TimelineStrip {...strip} entries={shown} />
      <TimelineKey entries={shown} />
      <ActionButton
        kind="quiet"
        icon={isListed ? 'chevron-up' : 'chevron-down'}
        label={isListed ? t('timeline.hide') : t('timeline.show', { count: shown.length })}
        aria-expanded={isListed}
        onPress={() => setListed(!isListed)}
      />
      {isListed && (
        <AppText variant="caption" tone="muted">
          {t('timeline.choose')}
        </AppText>
      )}
      <ShortList items={rows} atFirst={8}>
        {(entry) => (
          <DatedRow
            key={entry.id}
            kind={entry.kind}
            day={entry.day}
            text={entryText(entry)}
            details={entryDetails(entry)}
            selected={entry.id === strip.selectedId}
            onPress={() => strip.onChoose(entry)}
          />
        )}
      </ShortList>
    </Column>
  );
});
