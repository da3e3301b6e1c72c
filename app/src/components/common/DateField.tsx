import type { Day } from '@ms-monitoring/core/calendar';
import { EARLIEST_DAY, readDay, type DayBounds } from '@ms-monitoring/core/typedDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../utils/format';
import { ActionButton } from './ActionButton';
import { Column, Row } from './Layout';
import { TextField, type TextFieldProps } from './TextField';
import { useCalendar } from './useCalendar';

interface DateFieldProps extends Pick<TextFieldProps, 'label' | 'ref' | 'onSubmitEditing'> {
  /** As typed. `dayField` or `readDay`, with the same bounds, gives the day. */
  value: string;
  onChangeText: (typed: string) => void;
  bounds: DayBounds;
  /** The form was refused because of this field, which then says why. */
  invalid?: boolean;
}

/** A day as the field's text. The device may write dates in a language that cannot be read back. */
export function asTyped(day: Day): string {
  const reading = readDay(formatDay(day), { today: day });
  return 'day' in reading && reading.day === day ? formatDay(day) : day;
}

/** A date that is picked or typed. It shows how it has read the text, and offers each reading of an ambiguous one. */
export function DateField({ value, onChangeText, bounds, invalid, ...rest }: DateFieldProps) {
  const { t } = useTranslation();
  const [leftAt, setLeftAt] = useState('');
  const reading = readDay(value, bounds);
  const day = 'day' in reading ? reading.day : undefined;
  const problem = 'problem' in reading && (invalid || (value !== '' && value === leftAt)) ? reading : undefined;

  const pick = (picked: Day) => onChangeText(asTyped(picked));
  const calendar = useCalendar({ day, bounds, onPick: pick });
  const values = {
    example: asTyped(bounds.earliest ?? bounds.today),
    earliest: formatDay(bounds.earliest ?? EARLIEST_DAY),
    latest: formatDay(bounds.latest ?? bounds.today),
  };

  return (
    <Column gap="small">
      <TextField
        {...rest}
        value={value}
        onChangeText={onChangeText}
        onBlur={() => setLeftAt(value)}
        autoComplete="off"
        hint={day ? formatDay(day, 'full') : t('dates.example', values)}
        error={problem && t(`dates.${problem.problem}`, values)}
        beside={calendar.button}
      />
      {problem && 'days' in problem && (
        <Row gap="small" wrap>
          {problem.days.map((one) => (
            <ActionButton key={one} kind="secondary" label={formatDay(one)} onPress={() => pick(one)} />
          ))}
        </Row>
      )}
      {calendar.inPlace}
    </Column>
  );
}
