import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { Palette } from '../../constants/palette';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { PhoneKind } from '../../services/webApp/installation';

export type InstallStep = 'menu' | 'add' | 'open';
type Drawing = (colors: Palette) => ReactNode;

const phoneTop: Drawing = ({ page }) => <Path d="M6 84V20Q6 4 22 4h76q16 0 16 16v64" fill={page} />;
const phoneBottom: Drawing = ({ page }) => <Path d="M6 0v64q0 16 16 16h76q16 0 16-16V0" fill={page} />;

const homeScreen: Drawing = (colors) => (
  <>
    {phoneTop(colors)}
    {[18, 49, 80].flatMap((x) =>
      [17, 51].map((y) => <Rect key={`${x} ${y}`} {...{ x, y }} width={22} height={22} rx={6} strokeWidth={1} />),
    )}
    <Rect x={44} y={46} width={32} height={32} rx={9} fill={colors.onGold} stroke={colors.gold} />
    <Path d="m64 57-4.5-4-7.5 6.5V70h15v-5m-11-2 3.5 3.5L68 58" stroke={colors.gold} />
  </>
);

const DRAWINGS: Record<PhoneKind, Record<InstallStep, Drawing>> = {
  iphone: {
    menu: (colors) => (
      <>
        {phoneBottom(colors)}
        <Rect x={16} y={12} width={88} height={16} rx={8} />
        <Path d="m22 48-5 5 5 5m10-10 5 5-5 5M81 48h8v10h-8zm15 2h8v8h-8zM46 74h28" />
        <Circle cx={60} cy={51} r={17} fill={colors.gold} stroke="none" />
        <Path d="M56 48h-4v13h16V48h-4m-4 6V40m-4 4 4-4 4 4" stroke={colors.onGold} />
      </>
    ),
    add: (colors) => (
      <>
        {phoneBottom(colors)}
        <Path d="M20 12h44m26-4h8v8h-8zM20 30h34m36-4h8v8h-8zM46 74h28" />
        <Rect x={12} y={42} width={96} height={26} rx={7} fill={colors.gold} stroke="none" />
        <Rect x={85} y={47} width={16} height={16} rx={4} stroke={colors.onGold} />
        <Path d="M20 55h54m15 0h8m-4-4v8" stroke={colors.onGold} />
      </>
    ),
    open: homeScreen,
  },
  android: {
    menu: (colors) => (
      <>
        {phoneTop(colors)}
        <Rect x={15} y={20} width={57} height={16} rx={8} />
        <Path d="M18 58h84M18 72h56" />
        <Circle cx={93} cy={28} r={16} fill={colors.gold} stroke="none" />
        <Path d="M93 20v.1m0 8v.1m0 8v.1" stroke={colors.onGold} strokeWidth={5} />
      </>
    ),
    add: (colors) => (
      <>
        {phoneTop(colors)}
        <Path d="M22 16h8v8h-8zm20 4h44M22 34h8v8h-8zm20 4h34" />
        <Rect x={12} y={50} width={96} height={28} rx={7} fill={colors.gold} stroke="none" />
        <Path d="M24 58v-3h11v18H24v-3m-5-2 9-7m-5 0h5v5m14-2h56" stroke={colors.onGold} />
      </>
    ),
    open: homeScreen,
  },
};

/** What to tap, in gold. The words beside it say the same. */
export function InstallPicture({ phone, step }: { phone: PhoneKind; step: InstallStep }) {
  const { colors } = useAppearance();
  return (
    <View aria-hidden>
      <Svg width={120} height={84} viewBox="0 0 120 84">
        <G fill="none" stroke={colors.outline} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {DRAWINGS[phone][step](colors)}
        </G>
      </Svg>
    </View>
  );
}
