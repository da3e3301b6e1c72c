import { formatInstant } from '../../utils/format';
import { t } from '../../locales/i18n';
import type { ShownSession } from './types';

export type Fact = readonly [label: string, value: string];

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
