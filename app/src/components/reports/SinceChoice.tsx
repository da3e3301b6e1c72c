import { addDays, type Day } from '@ms-monitoring/core/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../common/DateField';
import { PickOne } from '../common/Pills';
import { Question } from '../common/Question';

const DAYS_AGO = [0, 1, 2, 3, 'earlier'] as const;
type DaysAgo = (typeof DAYS_AGO)[number];

interface SinceChoiceProps {
  today: Day;
  /** Gets a day, or what was typed for one. */
  onChange: (since: string) => void;
  invalid: boolean;
}

export function SinceChoice({ today, onChange, invalid }: SinceChoiceProps) {
  const { t } = useTranslation();
  const [{ daysAgo, typed }, setAnswer] = useState({ daysAgo: null as DaysAgo | null, typed: '' });

  function answer(daysAgo: DaysAgo, typed: string) {
    setAnswer({ daysAgo, typed });
    onChange(daysAgo === 'earlier' ? typed : addDays(today, -daysAgo));
  }

  function labelOf(option: DaysAgo) {
    if (option === 'earlier') return t('reports.earlier');
    return [t('reports.today'), t('reports.yesterday')][option] ?? t('reports.daysAgo', { count: option });
  }

  return (
    <Question label={t('reports.since')} error={invalid && daysAgo === null ? t('reports.sinceRequired') : undefined}>
      <PickOne
        label={t('reports.since')}
        options={DAYS_AGO}
        labelOf={labelOf}
        value={daysAgo}
        onChange={(option) => answer(option, typed)}
      />
      {daysAgo === 'earlier' && (
        <DateField
          label={t('reports.sinceDay')}
          value={typed}
          onChangeText={(text) => answer(daysAgo, text)}
          bounds={{ today, latest: today }}
          invalid={invalid}
        />
      )}
    </Question>
  );
}
