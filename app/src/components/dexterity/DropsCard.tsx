import type { DexterityResult } from '@ms-monitoring/core/dexterity/schema';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { Card } from '../common/Card';
import { StatCell, StatGrid } from '../common/Stat';

export function DropsCard({ results }: { results: readonly DexterityResult[] }) {
  const { t } = useTranslation();
  return (
    <Card title={t('dexterity.drops')}>
      <StatGrid>
        {results.map(({ hand, drops }) => (
          <StatCell key={hand} label={t(`series.${hand}`)} value={formatNumber(drops)} />
        ))}
      </StatGrid>
    </Card>
  );
}
