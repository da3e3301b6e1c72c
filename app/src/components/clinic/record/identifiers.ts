import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import { t } from '../../../locales/i18n';

export const identifiersOf = ({ reference, recordNumber }: PatientDetail): string =>
  [
    t('clinic.reference', { reference }),
    ...(recordNumber ? [t('clinic.record.numberValue', { number: recordNumber })] : []),
  ].join(t('common.listSeparator'));
