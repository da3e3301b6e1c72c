import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TOUCH_TARGET } from '../../constants/metrics';
import { useAppearance } from '../../contexts/AppearanceContext';
import { Icon } from './Icon';
import { Column } from './Layout';
import type { CalendarOptions } from './useCalendar';

const SIZE = { width: TOUCH_TARGET, height: TOUCH_TARGET };
const UNSEEN = { ...SIZE, position: 'absolute', boxSizing: 'border-box', opacity: 0, cursor: 'pointer' } as const;

/** The browser's own date input lies unseen over the icon, since Safari on phones opens it only for a tap on it. */
export function useCalendar({ day, bounds, onPick }: CalendarOptions): { button: ReactNode; inPlace?: ReactNode } {
  const { t } = useTranslation();
  const { scheme } = useAppearance();
  return {
    button: (
      // Keyboards and screen readers use the text field.
      <Column aria-hidden centred style={SIZE}>
        <Icon name="calendar-outline" size={26} />
        <input
          type="date"
          title={t('dates.pick')}
          tabIndex={-1}
          value={day ?? ''}
          min={bounds.earliest}
          max={bounds.latest}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onChange={({ currentTarget }) => currentTarget.value && onPick(currentTarget.value)}
          style={{ ...UNSEEN, colorScheme: scheme }}
        />
      </Column>
    ),
  };
}
