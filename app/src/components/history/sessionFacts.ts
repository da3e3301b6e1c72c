import type { Session } from '@ms-monitoring/core/session/schema';
import { formatInstant, formatNumber } from '../../utils/format';
import { t } from '../../locales/i18n';
import type { ShownSession } from './types';

export type Fact = readonly [label: string, value: string];

export function conditionFacts(session: Session): Fact[] {
  if (!session.conditions) return [];
  switch (session.taskType) {
    case 'walk': {
      const { aid, carriedIn, heightCm } = session.conditions;
      const height = heightCm
        ? t('profile.heightValue', { cm: formatNumber(heightCm) })
        : t('history.session.notGiven');
      return [
        [t('history.session.aid'), t(`walk.aids.${aid}`)],
        [t('history.session.carriedIn'), t(`walk.places.${carriedIn}`)],
        [t('history.session.height'), height],
      ];
    }
    case 'dexterity':
      return [[t('history.session.dominantHand'), t(`profile.sides.${session.conditions.dominantHand}`)]];
    case 'cognition':
      return [[t('history.session.answeredBy'), t(`history.session.inputs.${session.conditions.input}`)]];
    case 'vision':
      return [
        [t('history.session.answeredBy'), t(`history.session.inputs.${session.conditions.answeredBy}`)],
        [t('history.session.linesShown'), formatNumber(session.conditions.linesShown)],
      ];
    default:
      return [[t('history.session.instrument'), session.conditions.instrumentName]];
  }
}

export function recordFacts(session: ShownSession, timeZone: string): Fact[] {
  const { sharing, receivedAt, deviceModel, appVersion, methodVersion } = session;
  const facts: (Fact | undefined)[] = [
    sharing && [t('history.session.sharing'), t(`sharing.${sharing}`)],
    receivedAt ? [t('history.session.received'), formatInstant(receivedAt, 'dateTime', timeZone)] : undefined,
    [t('history.session.device'), deviceModel],
    [t('history.session.version'), t('history.session.versionValue', { app: appVersion, method: methodVersion })],
  ];
  return facts.filter((fact) => fact !== undefined);
}
