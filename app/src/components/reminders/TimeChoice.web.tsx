import { useTranslation } from 'react-i18next';
import { RADIUS, SPACE } from '../../constants/metrics';
import { TYPE } from '../../constants/type';
import { useAppearance } from '../../contexts/AppearanceContext';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { asTimeLocal, formatTimeLocal } from './clockTime';
import type { TimeChoiceProps } from './TimeChoice';

const HALF_HOURS = Array.from({ length: 48 }, (_, index) => asTimeLocal(new Date(index * 30 * 60_000)));

/** The browser's own list, which unlike its time input needs no typing and is never half filled in. */
export function TimeChoice({ name, timeLocal, onChange }: TimeChoiceProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useAppearance();
  return (
    <Row>
      <Icon name="time-outline" />
      <select
        aria-label={t('reminders.changeTime', { name, time: formatTimeLocal(timeLocal) })}
        value={timeLocal}
        onChange={({ currentTarget }) => onChange(currentTarget.value)}
        style={{
          flex: 1,
          minWidth: 0,
          height: '3.25rem',
          paddingInline: SPACE.gap,
          borderRadius: RADIUS.input,
          border: `1.5px solid ${colors.outline}`,
          background: colors.input,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: TYPE.strong.fontFamily,
          fontSize: TYPE.strong.fontSize,
        }}
      >
        {[...new Set([...HALF_HOURS, timeLocal])].sort().map((time) => (
          <option key={time} value={time}>
            {formatTimeLocal(time)}
          </option>
        ))}
      </select>
    </Row>
  );
}
