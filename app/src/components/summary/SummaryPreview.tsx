import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { ChartKey, SeriesLabel } from '../charts/ChartKey';
import { SmallChart } from '../charts/SmallChart';
import { Table } from '../charts/Table';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import type { Summary } from './summaryOf';

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="caption" tone="muted">
      {text}
    </AppText>
  );
}

/** The printed page's content, laid out to be read on a screen. */
export function SummaryPreview({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const { name, details, period, charts, key, findings, adherence } = summary;
  return (
    <>
      <Column gap="hair">
        <AppText variant="heading" level={2}>
          {name}
        </AppText>
        <AppText tone="muted">{details}</AppText>
      </Column>
      <Card title={t('summary.findings')}>
        {findings.map(({ subject, text }) => (
          <Column key={subject + text} gap="hair">
            <AppText variant="strong">{subject}</AppText>
            <AppText>{text}</AppText>
          </Column>
        ))}
      </Card>
      <Row wrap style={styles.charts}>
        {charts.map(({ trend, title, axis, figures, caveats }) => (
          <Card key={title} title={title} style={styles.chart}>
            <Caption text={figures.length > 0 ? axis : t('history.nothingInPeriod')} />
            {figures.length > 0 && <SmallChart trend={trend} period={period} height={140} fontSize={13} />}
            {figures.map((text, index) => (
              <SeriesLabel key={text} index={index} text={text} />
            ))}
            {caveats.map((text) => (
              <Caption key={text} text={text} />
            ))}
          </Card>
        ))}
      </Row>
      <Card title={t('summary.key')}>
        <ChartKey entries={key} />
        <Caption text={t('summary.figures')} />
      </Card>
      <Card title={t('summary.adherence')}>
        <Table
          label={t('summary.adherence')}
          columns={adherence.columns}
          rows={adherence.rows.map(({ cells }) => cells.map((text) => ({ text })))}
        />
        {adherence.rows.map(
          ({ cells: [task = ''], quality }) =>
            quality !== '' && <Caption key={task} text={t('common.labelled', { label: task, value: quality })} />,
        )}
      </Card>
      <Caption text={t('summary.method')} />
    </>
  );
}

const styles = StyleSheet.create({
  charts: { alignItems: 'stretch' },
  chart: { flexGrow: 1, flexShrink: 1, flexBasis: 300, gap: SPACE.tight },
});
