import type { ReportOf } from '@ms-monitoring/core/reports/report';
import { t } from '../../locales/i18n';
import { formatDay } from '../../utils/format';

type Change = ReportOf<'change'>;

export const symptomsText = ({ symptoms }: Pick<Change, 'symptoms'>): string =>
  symptoms
    .map(({ symptom, side }) => {
      const name = t(`symptoms.names.${symptom}`);
      return side ? t(`symptoms.onSide.${side}`, { symptom: name }) : name;
    })
    .join(t('common.listSeparator'));

function triggersText({ triggers }: Change): string {
  if (!triggers) return t('symptoms.triggersUnknown');
  if (triggers.length === 0) return t('symptoms.noTriggers');
  const names = triggers.map((trigger) => t(`symptoms.triggers.${trigger}`));
  return t('symptoms.withTriggers', { triggers: names.join(t('common.listSeparator')) });
}

/** Whether it is new, since when, and what came with it. */
export const circumstancesText = (report: Change): string =>
  [
    t(report.isNew ? 'symptoms.newSince' : 'symptoms.knownSince', { date: formatDay(report.since) }),
    triggersText(report),
  ].join(' ');
