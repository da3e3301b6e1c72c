import type { Day } from '@ms-monitoring/core/calendar';
import type { DayBounds } from '@ms-monitoring/core/typedDay';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { localeTag } from '../../utils/format';
import { ActionButton } from './ActionButton';
import { IconButton } from './IconButton';

export interface CalendarOptions {
  day: Day | undefined;
  bounds: DayBounds;
  onPick: (day: Day) => void;
}

/** A day has no zone. It travels through the picker as noon GMT, where no clock change can shift it. */
const asMoment = (day: Day) => new Date(`${day}T12:00:00Z`);

/** Android has a dialog for this. On iOS the calendar opens in place. */
export function useCalendar({ day, bounds, onPick }: CalendarOptions): { button: ReactNode; inPlace?: ReactNode } {
  const { t } = useTranslation();
  const { scheme, colors } = useAppearance();
  const [isOpen, setOpen] = useState(false);
  const shown = day ?? bounds.earliest ?? bounds.today;
  const picker = {
    mode: 'date',
    timeZoneName: 'GMT',
    value: asMoment(shown),
    minimumDate: bounds.earliest ? asMoment(bounds.earliest) : undefined,
    maximumDate: bounds.latest ? asMoment(bounds.latest) : undefined,
    onValueChange: (_: unknown, moment: Date) => onPick(moment.toISOString().slice(0, 10)),
  } as const;

  const toggle = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    setOpen(!isOpen);
  };

  // iOS opens with a day already chosen, and reports no tap on that one.
  const accept = () => {
    onPick(shown);
    setOpen(false);
  };

  return {
    button: (
      <IconButton
        icon="calendar-outline"
        tone="accent"
        label={t('dates.pick')}
        aria-expanded={isOpen}
        onPress={toggle}
      />
    ),
    inPlace: isOpen && (
      <>
        <DateTimePicker
          {...picker}
          testID="calendar"
          display="inline"
          locale={localeTag()}
          themeVariant={scheme}
          accentColor={colors.accent}
        />
        <ActionButton kind="secondary" label={t('dates.use')} onPress={accept} />
      </>
    ),
  };
}
