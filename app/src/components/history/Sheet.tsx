import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ComponentProps } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { DESK_WIDTH, RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { Page } from '../common/Page';
import { SwitcherCover } from '../common/SwitcherCover';

const DIALOG_WIDTH = 820;

type SheetProps = ComponentProps<typeof Page> & {
  title: string;
  onBack: () => void;
  /** A change shows the content as a new page, from its top. */
  pageKey?: string;
};

/** A page over the present one, which keeps its place: the whole screen on a phone, a dialog on a desk. */
export function Sheet({ pageKey, ...props }: SheetProps) {
  const styles = useStyles();
  const onDesk = useWindowDimensions().width >= DESK_WIDTH;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onBack}
    >
      <View style={[styles.fill, onDesk && styles.scrim]}>
        <View style={[styles.fill, onDesk && styles.dialog]}>
          {/* It covers the tab bar, so it must keep clear of the home bar itself. */}
          <BottomTabBarHeightContext.Provider value={undefined}>
            <Page key={pageKey} maxWidth={DIALOG_WIDTH} {...props} />
          </BottomTabBarHeightContext.Provider>
        </View>
      </View>
      <SwitcherCover />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { alignItems: 'center', padding: SPACE.large, backgroundColor: colors.scrim },
  dialog: {
    width: DIALOG_WIDTH,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
