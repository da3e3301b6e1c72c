import type { Day } from '@ms-monitoring/core/calendar';
import { EDSS_SCORES, EVENT_KINDS, JUDGEMENTS } from '@ms-monitoring/core/reports/event';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { DateField } from '../common/DateField';
import { FormField } from '../common/FormField';
import { PickOne } from '../common/Pills';
import { Question } from '../common/Question';
import { boundsOf, type EventValues } from './eventForm';

interface EventFieldsProps<Parsed> {
  control: Control<EventValues, unknown, Parsed>;
  today: Day;
  /** Offered when one is stopped, so that the names match. */
  ongoing: string[];
}

export function EventFields<Parsed>({ control, today, ongoing }: EventFieldsProps<Parsed>) {
  const { t } = useTranslation();
  const { field: kind, formState } = useController({ control, name: 'kind' });
  const { field: name } = useController({ control, name: 'name' });
  const { field: score } = useController({ control, name: 'score' });
  const { field: judgement } = useController({ control, name: 'judgement' });
  const { field: day } = useController({ control, name: 'day' });
  const { field: lastDay } = useController({ control, name: 'lastDay' });
  const { errors } = formState;
  const bounds = boundsOf(day.value, today);
  const isCourse = kind.value === 'steroidCourse';
  return (
    <>
      <Question label={t('events.kind')} error={errors.kind && t('events.kindRequired')}>
        <PickOne
          label={t('events.kind')}
          options={EVENT_KINDS}
          labelOf={(option) => t(`timeline.kinds.${option}`)}
          value={kind.value}
          onChange={kind.onChange}
        />
      </Question>
      {kind.value === 'treatmentStopped' && ongoing.length > 0 && (
        <Question label={t('events.ongoing')}>
          <PickOne
            label={t('events.ongoing')}
            options={ongoing}
            labelOf={String}
            value={name.value}
            onChange={name.onChange}
          />
        </Question>
      )}
      {(kind.value === 'treatmentStarted' || kind.value === 'treatmentStopped') && (
        <FormField control={control} name="name" label={t('events.name')} autoComplete="off" />
      )}
      {kind.value === 'edss' && (
        <Question label={t('events.score')} error={errors.score && t('events.scoreRequired')}>
          <PickOne
            label={t('events.score')}
            options={EDSS_SCORES}
            labelOf={(option) => formatNumber(option, 1)}
            value={score.value}
            onChange={score.onChange}
          />
        </Question>
      )}
      {kind.value === 'episode' && (
        <Question label={t('events.judgement')} error={errors.judgement && t('events.judgementRequired')}>
          <PickOne
            label={t('events.judgement')}
            options={JUDGEMENTS}
            labelOf={(option) => t(`timeline.kinds.${option}`)}
            value={judgement.value}
            onChange={judgement.onChange}
          />
        </Question>
      )}
      <DateField
        label={isCourse ? t('events.firstDay') : t('events.day')}
        value={day.value}
        onChangeText={day.onChange}
        bounds={bounds.day}
        invalid={Boolean(errors.day)}
      />
      {isCourse && (
        <DateField
          label={t('events.lastDay')}
          value={lastDay.value}
          onChangeText={lastDay.onChange}
          bounds={bounds.lastDay}
          invalid={Boolean(errors.lastDay)}
        />
      )}
    </>
  );
}
