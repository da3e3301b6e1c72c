import type { SessionOf } from '@ms-monitoring/core/session/schema';
import { useMotionAccess } from '../../hooks/useMotionAccess';
import { t } from '../../locales/i18n';
import { formatNumber } from '../../utils/format';
import { AppText } from '../common/AppText';
import { IconLine } from '../common/IconLine';
import { SettingsLink } from '../common/SettingsLink';
import { FactsCard } from '../history/FactsCard';
import type { Fact } from '../history/sessionFacts';
import { HomeNote } from '../home/HomeNote';
import type { TaskRecord } from '../task/taskRecord';
import { WalkDetails } from './WalkDetails';

function Details({ session }: { session: SessionOf<'walk'> }) {
  const [result] = session.results;
  if (!result) return null;
  const { regularity } = result;
  const facts: Fact[] = regularity === null ? [] : [[t('history.session.regularity'), formatNumber(regularity, 2)]];
  return (
    <>
      <WalkDetails result={result} />
      <FactsCard title={t('history.session.gait')} facts={facts} />
    </>
  );
}

function Note() {
  const { access } = useMotionAccess();
  if (access !== 'denied' && access !== 'refusedThisVisit') return null;
  return (
    <HomeNote>
      <IconLine icon="warning-outline" tone="bad" text={t('walk.motion.deniedTitle')} />
      {access === 'denied' ? (
        <SettingsLink directions={t('walk.motion.directions')} />
      ) : (
        <AppText>{t('walk.motion.reopen')}</AppText>
      )}
    </HomeNote>
  );
}

export const walk: TaskRecord<'walk'> = {
  icon: 'walk-outline',
  minutes: 4,
  offeredFor: ['weakness', 'balance', 'spasmsPain'],
  loadScreen: async () => (await import('./WalkTest')).WalkTest,
  conditionFacts: ({ aid, carriedIn, heightCm }) => [
    [t('history.session.aid'), t(`walk.aids.${aid}`)],
    [t('history.session.carriedIn'), t(`walk.places.${carriedIn}`)],
    [
      t('history.session.height'),
      heightCm ? t('profile.heightValue', { cm: formatNumber(heightCm) }) : t('history.session.notGiven'),
    ],
  ],
  Details,
  Note,
};
