import type { Measure } from '@ms-monitoring/core/measures';
import { FLAGS, type Flag } from '@ms-monitoring/core/session/flags';
import type { Session } from '@ms-monitoring/core/session/schema';
import { formatNumber } from './format';
import { t, textsOf } from '../locales/i18n';

export const isKeyOf = <Table extends object>(table: Table, key: unknown): key is keyof Table =>
  typeof key === 'string' && Object.hasOwn(table, key);

/** Plain words for anything that was thrown. */
export function errorText(error: unknown): string {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return t(`errors.${isKeyOf(textsOf('errors'), code) ? code : 'unexpected'}`);
}

/** Plain words for the message of one of core's field rules. */
export const fieldErrorText = (key: string | undefined): string =>
  t(`fieldErrors.${isKeyOf(textsOf('fieldErrors'), key) ? key : 'invalid'}`);

export const unitText = ({ unit }: Measure, value: number): string => t(`units.${unit}`, { count: value });

export const valueText = (measure: Measure, value: number): string =>
  t('common.valueWithUnit', { value: formatNumber(value, measure.decimals), unit: unitText(measure, value) });

export const flagText = (flag: Flag): string => t(`flags.${flag}`);

/** Why an attempt did not count. */
export const reasonText = (reason: NonNullable<Session['reason']>): string =>
  isKeyOf(FLAGS, reason) ? flagText(reason) : t(`reasons.${reason}`);
