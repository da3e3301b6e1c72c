import { BUILT_IN_ID_PREFIX } from '@ms-monitoring/core/questionnaire/builtIn';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';

/** Stands wherever an instrument's items or scores do. */
export function SourceNote({ instrument: { id, name, rightsHolder, validated } }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const credit = validated ? 'questionnaire.licensedNote' : 'questionnaire.notValidatedNote';
  return (
    <AppText variant="caption" tone="muted">
      {id.startsWith(BUILT_IN_ID_PREFIX) ? t('questionnaire.ownNote') : t(credit, { name, rightsHolder })}
    </AppText>
  );
}
