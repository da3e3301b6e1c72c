import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '../../constants/palette';
import { useAppearance } from '../../contexts/AppearanceContext';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: the words beside it carry the meaning. */
export function Icon({ name, size = 24, tone = 'accent' }: { name: IconName; size?: number; tone?: Tone }) {
  const { colors } = useAppearance();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
