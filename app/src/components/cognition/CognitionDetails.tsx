import type { SessionOf } from '@ms-monitoring/core/session/schema';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PaceBars } from '../common/PaceBars';
import { StatCell, StatGrid } from '../common/Stat';

export function CognitionDetails({ session }: { session: SessionOf<'cognition'> }) {
  const { t } = useTranslation();
  const [result] = session.results;
  if (!result) return null;
  const timeOf = (ms: number | undefined) =>
    ms === undefined
      ? { value: t('result.noValue'), absent: true }
      : { value: formatNumber(ms / 1000, 2), unit: t('cognition.seconds') };
  const hasBaseline = result.baselineCorrect !== undefined;

  return (
    <>
      <Card title={t('cognition.pace')}>
        <PaceBars counts={result.correctPer30s} />
      </Card>
      <Card title={t('cognition.timing')}>
        <StatGrid>
          <StatCell label={t('cognition.symbolTime')} {...timeOf(result.medianResponseMs)} />
          <StatCell
            label={t('cognition.digitTime')}
            {...(hasBaseline
              ? timeOf(result.baselineMedianResponseMs)
              : { value: t('common.notTested'), absent: true })}
          />
        </StatGrid>
        {hasBaseline && <AppText tone="muted">{t('cognition.timingNote')}</AppText>}
      </Card>
    </>
  );
}
