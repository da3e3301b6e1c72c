import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Tappable } from '../components/common/Tappable';
import { RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../contexts/AppearanceContext';
import type { TabParams } from './routes';

const ICONS: Record<keyof TabParams, [atRest: IconName, selected: IconName]> = {
  Home: ['home-outline', 'home'],
  History: ['stats-chart-outline', 'stats-chart'],
  Patients: ['people-outline', 'people'],
  Facility: ['business-outline', 'business'],
  Profile: ['person-outline', 'person'],
};

/** Grows with the text, which the stock bar's fixed height does not. */
export function TabBar({ state, descriptors, navigation, insets, atSide }: BottomTabBarProps & { atSide: boolean }) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={
        atSide
          ? [styles.rail, { paddingTop: insets.top + SPACE.small, paddingLeft: insets.left + SPACE.small }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {state.routes.map(({ key, name, params }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'accent' : 'muted';
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={selected}
            style={[styles.tab, atSide ? styles.inRail : styles.inBar, atSide && selected && styles.chosen]}
            onPress={() => navigation.navigate(name, params)}
          >
            <Icon name={ICONS[name as keyof TabParams][selected ? 1 : 0]} tone={tone} />
            <AppText variant="badge" tone={tone}>
              {descriptors[key]?.options.title}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.tabBar },
  rail: {
    gap: SPACE.small,
    padding: SPACE.small,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.tabBar,
  },
  inBar: { flex: 1, maxWidth: 200 },
  inRail: { paddingHorizontal: SPACE.small, borderRadius: RADIUS.button },
  chosen: { backgroundColor: colors.raised },
  tab: { alignItems: 'center', gap: SPACE.hair, paddingVertical: SPACE.small },
}));
