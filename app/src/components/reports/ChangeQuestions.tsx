import type { Day } from '@ms-monitoring/core/calendar';
import { hasSide, SIDES, SYMPTOMS } from '@ms-monitoring/core/reports/report';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickMany, PickOne } from '../common/Pills';
import { Question } from '../common/Question';
import { NOVELTIES, TRIGGER_ANSWERS, withoutContradiction, type ChangeValues } from './changeForm';
import { SinceChoice } from './SinceChoice';

/** All of a report that is answered by tapping. */
export function ChangeQuestions<Parsed>({
  control,
  today,
}: {
  control: Control<ChangeValues, unknown, Parsed>;
  today: Day;
}) {
  const { t } = useTranslation();
  const symptoms = useController({ control, name: 'symptoms' });
  const since = useController({ control, name: 'since' });
  const novelty = useController({ control, name: 'novelty' });
  const { field: sides } = useController({ control, name: 'sides' });
  const { field: triggers } = useController({ control, name: 'triggers' });
  return (
    <>
      <Question label={t('reports.what')} error={symptoms.fieldState.error && t('reports.whatRequired')}>
        <PickMany
          label={t('reports.what')}
          options={SYMPTOMS}
          labelOf={(symptom) => t(`symptoms.names.${symptom}`)}
          values={symptoms.field.value}
          onChange={symptoms.field.onChange}
        />
      </Question>
      {symptoms.field.value.filter(hasSide).map((symptom) => {
        const label = t('reports.whichSide', { symptom: t(`symptoms.names.${symptom}`) });
        return (
          <Question key={symptom} label={label}>
            <PickOne
              label={label}
              options={SIDES}
              labelOf={(side) => t(`symptoms.sides.${side}`)}
              value={sides.value[symptom] ?? null}
              onChange={(side) => sides.onChange({ ...sides.value, [symptom]: side })}
            />
          </Question>
        );
      })}
      <SinceChoice today={today} onChange={since.field.onChange} invalid={since.fieldState.invalid} />
      <Question label={t('reports.novelty')} error={novelty.fieldState.error && t('reports.noveltyRequired')}>
        <PickOne
          label={t('reports.novelty')}
          options={NOVELTIES}
          labelOf={(option) => t(`reports.novelties.${option}`)}
          value={novelty.field.value}
          onChange={novelty.field.onChange}
        />
      </Question>
      <Question label={t('reports.triggers')}>
        <PickMany
          label={t('reports.triggers')}
          options={TRIGGER_ANSWERS}
          labelOf={(answer) => (answer === 'none' ? t('reports.noTriggers') : t(`symptoms.triggers.${answer}`))}
          values={triggers.value}
          onChange={(answers) => triggers.onChange(withoutContradiction(triggers.value, answers))}
        />
      </Question>
    </>
  );
}
