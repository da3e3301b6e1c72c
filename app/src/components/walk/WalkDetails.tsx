import { MIN_TURNS_FOR_SPEED } from '@ms-monitoring/core/walk/rules';
import type { WalkResult } from '@ms-monitoring/core/walk/schema';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import { PaceBars } from '../common/PaceBars';

export function WalkDetails({ result }: { result: WalkResult }) {
  const { t } = useTranslation();
  const { turns, turnDegPerS } = result;
  const turnsText =
    turns === undefined
      ? t('walk.result.turnsUnknown')
      : t(turnDegPerS ? 'walk.result.turns' : 'walk.result.fewTurns', { count: turns, needed: MIN_TURNS_FOR_SPEED });
  return (
    <>
      <AppText variant="caption" tone="muted">
        {t('walk.result.speedNote')}
      </AppText>
      <Card title={t('walk.result.perPeriod')}>
        <PaceBars counts={result.stepsPer30s} />
        <IconLine icon="pause-circle-outline" text={t('walk.result.rest', { seconds: formatNumber(result.restS) })} />
        <IconLine icon="return-down-back-outline" text={turnsText} />
      </Card>
    </>
  );
}
