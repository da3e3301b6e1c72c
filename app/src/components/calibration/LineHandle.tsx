import { useRef } from 'react';
import { View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { Icon } from '../common/Icon';

const REACH_ABOVE_PT = TOUCH_TARGET / 2;

interface LineHandleProps {
  gapPt: number;
  linePt: number;
  onMove: (gapPt: number) => void;
}

/** Drags the gauge's lower line. The grip hangs below it, clear of the card. Screen readers have the slider. */
export function LineHandle({ gapPt, linePt, onMove }: LineHandleProps) {
  const styles = useStyles();
  const offsetPt = useRef(0);
  return (
    <View
      aria-hidden
      testID="line-handle"
      style={[styles.reach, { marginTop: -REACH_ABOVE_PT - linePt }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => void (offsetPt.current = gapPt - nativeEvent.pageY)}
      onResponderMove={({ nativeEvent }) => onMove(offsetPt.current + nativeEvent.pageY)}
    >
      <View style={styles.grip}>
        <Icon name="swap-vertical" tone="onGold" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  reach: { paddingTop: REACH_ABOVE_PT, alignItems: 'center', touchAction: 'none', cursor: 'pointer' },
  grip: {
    width: 2 * TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.gold,
    borderBottomLeftRadius: RADIUS.button,
    borderBottomRightRadius: RADIUS.button,
  },
}));
