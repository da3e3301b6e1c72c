import { formatInstant } from '../../utils/format';
import { t } from '../../locales/i18n';
import type { ShownSession } from './types';

export type Fact = readonly [label: string, value: string];

/** A browser's name is stored in English, so that a change of language is no change of phone. */
function deviceText(deviceModel: string): string {
  const [, system, size] = /^(\w+) browser, (\d+ x \d+)$/.exec(deviceModel) ?? [];
  return system && size ? t('history.session.browser', { system, size }) : deviceModel;
}

export function recordFacts(session: ShownSession, timeZone: string): Fact[] {
  const { sharing, receivedAt, deviceModel, appVersion, methodVersion } = session;
  const facts: (Fact | undefined)[] = [
    sharing && [t('history.session.sharing'), t(`sharing.${sharing}`)],
    receivedAt ? [t('history.session.received'), formatInstant(receivedAt, 'dateTime', timeZone)] : undefined,
    [t('history.session.device'), deviceText(deviceModel)],
    [t('history.session.version'), t('history.session.versionValue', { app: appVersion, method: methodVersion })],
  ];
  return facts.filter((fact) => fact !== undefined);
}
