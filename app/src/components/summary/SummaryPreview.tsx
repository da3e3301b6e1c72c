import type { TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { formatInstant } from '../../utils/format';
import { ChartKey, SeriesLabel } from '../charts/ChartKey';
import { SmallChart } from '../charts/SmallChart';
import { Table } from '../charts/Table';
import { scaleText } from '../charts/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { TimelineKey } from '../timeline/TimelineKey';
import { TimelineStrip } from '../timeline/TimelineStrip';
import type { SummarySection } from './sections';
import type { Summary } from './summaryOf';

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="caption" tone="muted">
      {text}
    </AppText>
  );
}

function Section({ section: { title, entries, whenEmpty }, timeZone }: { section: SummarySection; timeZone: string }) {
  if (entries.length === 0 && !whenEmpty) return null;
  return (
    <Card title={title}>
      {entries.length === 0 && <AppText>{whenEmpty}</AppText>}
      {entries.map(({ at, lines }, index) => (
        <Column key={index} testID="summary-entry" gap="tight">
          <AppText variant="badge" tone="muted">
            {formatInstant(at, 'medium', timeZone)}
          </AppText>
          {lines.map((line) => (
            <Column key={line.title} gap="hair">
              <AppText variant={line.isOngoing ? 'strong' : 'body'}>{line.title}</AppText>
              {line.facts.length > 0 && <Caption text={line.facts.join(' ')} />}
            </Column>
          ))}
        </Column>
      ))}
    </Card>
  );
}

/** The printed page's content, laid out to be read on a screen. */
export function SummaryPreview({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const { name, details, period, story, questions, charts, key, timeline, attendance } = summary;
  const [chosen, choose] = useState<TimelineEntry>();
  return (
    <>
      <Column gap="hair">
        <AppText variant="heading" level={2}>
          {name}
        </AppText>
        <AppText tone="muted">{details}</AppText>
      </Column>
      {[...story, questions].map((section) => (
        <Section key={section.title} section={section} timeZone={period.timeZone} />
      ))}
      <Row wrap style={styles.charts}>
        {charts.map(({ trend, trend: { measure }, focus, title, figures, caveats }) => (
          <Card key={measure.id} title={title} style={styles.chart}>
            <AppText>{t(`measures.${measure.id}`)}</AppText>
            <Caption text={figures.length > 0 ? scaleText(measure) : t('history.nothingInPeriod')} />
            {figures.length > 0 && (
              <SmallChart
                {...{ trend, period, focus }}
                height={140}
                fontSize={13}
                lineAt={chosen?.at}
                below={(scale) => (
                  <TimelineStrip {...scale} entries={timeline} selectedId={chosen?.id} onChoose={choose} />
                )}
              />
            )}
            {figures.map((text, index) => (
              <SeriesLabel key={text} index={index} text={text} />
            ))}
            {caveats.map((text) => (
              <Caption key={text} text={text} />
            ))}
          </Card>
        ))}
      </Row>
      {key.length + timeline.length > 0 && (
        <Card title={t('summary.key')}>
          <ChartKey entries={key} />
          <TimelineKey entries={timeline} />
        </Card>
      )}
      <Card title={t('summary.adherence')}>
        <Table
          label={t('summary.adherence')}
          columns={attendance.columns}
          rows={attendance.rows.map((cells) => cells.map((text) => ({ text })))}
        />
        {attendance.notes.map((text) => (
          <Caption key={text} text={text} />
        ))}
      </Card>
      <Caption text={t('summary.method')} />
    </>
  );
}

const styles = StyleSheet.create({
  charts: { alignItems: 'stretch' },
  chart: { flexGrow: 1, flexShrink: 1, flexBasis: 300, gap: SPACE.tight },
});
