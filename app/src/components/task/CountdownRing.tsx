import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { FONT } from '../../constants/type';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useSecondsLeft } from '../../hooks/useDeadline';
import { formatClock, formatNumber } from '../../utils/format';
import { Ring } from '../common/Ring';

interface CountdownRingProps {
  /** On the clock of `performance.now()`. */
  deadlineMs: number;
  totalS: number;
  size: number;
}

/** Only draws. It redraws itself each second, and never its parent. */
export function CountdownRing({ deadlineMs, totalS, size }: CountdownRingProps) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const secondsLeft = Math.min(totalS, useSecondsLeft(deadlineMs));
  const asClock = totalS >= 100;
  return (
    <Ring fraction={secondsLeft / totalS} size={size} label={t('task.secondsLeft', { count: secondsLeft })}>
      <Text
        allowFontScaling={false}
        style={{
          color: colors.text,
          fontFamily: FONT.bold,
          fontSize: size * (asClock ? 0.28 : 0.4),
          fontVariant: ['tabular-nums'],
        }}
      >
        {asClock ? formatClock(secondsLeft) : formatNumber(secondsLeft)}
      </Text>
    </Ring>
  );
}
