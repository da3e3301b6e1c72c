import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { Page } from '../common/Page';
import { LiveKeypad } from './LiveKeypad';
import type { LiveRound } from './liveRound';
import { useKeypadInput } from './useKeypadInput';

const BOARD_WIDTH = 560;

interface BoardProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
  /** The key, or what stands in its place. */
  top: ReactNode;
  children: ReactNode;
  live: LiveRound;
}

/** Key, prompt and keypad, in the same places in every round. */
export function Board({ title, onBack, action, top, children, live }: BoardProps) {
  const keypad = useRef<View>(null);
  const { style, ...input } = useKeypadInput(keypad, live.press);
  return (
    <View {...input} collapsable={false} style={[styles.screen, style]}>
      <Page fixed title={title} onBack={onBack} action={action} maxWidth={BOARD_WIDTH}>
        <View style={styles.board}>
          <View style={styles.display}>
            {top}
            <View style={styles.stage}>{children}</View>
          </View>
          <LiveKeypad ref={keypad} live={live} />
        </View>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  board: { flex: 1, padding: SPACE.tight, paddingBottom: SPACE.small },
  // A finger resting on a view that is then replaced would take the other fingers' events with it.
  display: { flex: 1, pointerEvents: 'none', paddingHorizontal: SPACE.tight, gap: SPACE.small },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.small },
});
