import { digitAt } from '@ms-monitoring/core/cognition/keypad';
import type { KeyPress } from '@ms-monitoring/core/cognition/round';
import type { RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

/**
 * Returns props for a view that covers the whole screen. Android sends every finger to the view that the first one
 * hit, so keys with their own handlers would go dead under a resting palm.
 */
export function useKeypadInput(keypad: RefObject<View | null>, onPress: (press: KeyPress) => void): ViewProps {
  return {
    onTouchStart({ nativeEvent: { changedTouches } }) {
      keypad.current?.measure((_left, _top, width, height, x, y) => {
        for (const { pageX, pageY, timestamp } of changedTouches) {
          const digit = digitAt({ x, y, width, height }, { x: pageX, y: pageY });
          if (digit) onPress({ digit, atMs: timestamp, input: 'touch' });
        }
      });
    },
  };
}
