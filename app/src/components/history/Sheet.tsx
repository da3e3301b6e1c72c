import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ComponentProps } from 'react';
import { Modal, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { useAtDesk } from '../../hooks/useAtDesk';
import { useCloseOnBack } from '../../hooks/useCloseOnBack';
import { Page } from '../common/Page';
import { SwitcherCover } from '../common/SwitcherCover';

const DIALOG_WIDTH = 820;
const SMALL_DIALOG = { maxWidth: 560, maxHeight: 600 };

type SheetProps = ComponentProps<typeof Page> & {
  title: string;
  onBack: () => void;
  /** A change shows the content as a new page, from its top. */
  pageKey?: string;
  /** For one short choice. */
  small?: boolean;
};

/** A page over the present one, which keeps its place: the whole screen on a phone, a dialog on a desk. */
export function Sheet({ pageKey, small, maxWidth = DIALOG_WIDTH, ...props }: SheetProps) {
  const styles = useStyles();
  const onDesk = useAtDesk();
  useCloseOnBack(props.onBack);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onBack}
    >
      <View style={[styles.fill, onDesk && styles.scrim]}>
        <View style={[styles.fill, onDesk && [styles.dialog, { maxWidth }, small && SMALL_DIALOG]]}>
          {/* It covers the tab bar, so it must keep clear of the home bar itself. */}
          <BottomTabBarHeightContext.Provider value={undefined}>
            <Page key={pageKey} maxWidth={maxWidth} {...props} />
          </BottomTabBarHeightContext.Provider>
        </View>
      </View>
      <SwitcherCover />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { alignItems: 'center', justifyContent: 'center', padding: SPACE.large, backgroundColor: colors.scrim },
  dialog: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
