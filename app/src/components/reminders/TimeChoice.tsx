import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { localeTag } from '../../utils/format';
import { ActionButton } from '../common/ActionButton';
import { asMoment, asTimeLocal, formatTimeLocal } from './clockTime';

export interface TimeChoiceProps {
  /** What the time is for, for screen readers. */
  name: string;
  timeLocal: string;
  onChange: (timeLocal: string) => void;
}

/** Android has a dialog for this. On iOS the wheels open in place. */
export function TimeChoice({ name, timeLocal, onChange }: TimeChoiceProps) {
  const { t } = useTranslation();
  const { scheme } = useAppearance();
  const [wheelsOpen, setWheelsOpen] = useState(false);
  const time = formatTimeLocal(timeLocal);
  const picker = {
    mode: 'time',
    display: 'spinner',
    timeZoneName: 'GMT',
    value: asMoment(timeLocal),
    onValueChange: (_: unknown, moment: Date) => onChange(asTimeLocal(moment)),
  } as const;

  const open = () => {
    if (Platform.OS !== 'android') return setWheelsOpen(!wheelsOpen);
    DateTimePickerAndroid.open({ ...picker, is24Hour: getCalendars()[0].uses24hourClock ?? undefined });
  };

  return (
    <>
      <ActionButton
        kind="secondary"
        icon={wheelsOpen ? 'chevron-up' : 'time-outline'}
        label={time}
        aria-label={t('reminders.changeTime', { name, time })}
        aria-expanded={wheelsOpen}
        onPress={open}
      />
      {wheelsOpen && <DateTimePicker {...picker} testID="time-wheels" locale={localeTag()} themeVariant={scheme} />}
    </>
  );
}
