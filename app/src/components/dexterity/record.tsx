import type { SessionOf } from '@ms-monitoring/core/session/schema';
import { t } from '../../locales/i18n';
import { formatNumber } from '../../utils/format';
import { handName } from '../findings/names';
import { FactsCard } from '../history/FactsCard';
import type { Fact } from '../history/sessionFacts';
import { untestableFacts } from '../sides/untestableFacts';
import type { TaskRecord } from '../task/taskRecord';

function Details({ session }: { session: SessionOf<'dexterity'> }) {
  return session.results.map(({ hand, attempts, drops, medianFingerLagMs: lagMs }) => {
    const lag =
      lagMs === undefined
        ? t('result.noValue')
        : t('common.valueWithUnit', { value: formatNumber(lagMs), unit: t('units.ms') });
    const facts: Fact[] = [
      [t('history.session.tries'), formatNumber(attempts)],
      [t('history.session.drops'), formatNumber(drops)],
      [t('history.session.fingerLag'), lag],
    ];
    return <FactsCard key={hand} title={handName(session, hand)} facts={facts} />;
  });
}

export const dexterity: TaskRecord<'dexterity'> = {
  icon: 'hand-left-outline',
  minutes: 3,
  offeredFor: ['weakness', 'numbness'],
  loadScreen: async () => (await import('../../screens/tasks/DexterityScreen')).DexterityScreen,
  conditionFacts: ({ dominantHand, untestable }) => [
    [t('history.session.dominantHand'), t(`profile.sides.${dominantHand}`)],
    ...untestableFacts('hand', untestable),
  ],
  Details,
};
