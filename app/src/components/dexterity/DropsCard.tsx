import type { SessionOf } from '@ms-monitoring/core/session/schema';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { Card } from '../common/Card';
import { StatCell, StatGrid } from '../common/Stat';
import { handName } from '../findings/names';

export function DropsCard({ session }: { session: SessionOf<'dexterity'> }) {
  const { t } = useTranslation();
  return (
    <Card title={t('dexterity.drops')}>
      <StatGrid>
        {session.results.map(({ hand, drops }) => (
          <StatCell key={hand} label={handName(session, hand)} value={formatNumber(drops)} />
        ))}
      </StatGrid>
    </Card>
  );
}
