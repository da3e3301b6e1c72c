import type { GestureResponderEvent, ViewProps } from 'react-native';

/** Follows a finger or the mouse across a view. The mouse's leaving gives no offset. */
export function pointing(onPoint: (offset?: number) => void): ViewProps {
  const touch = ({ nativeEvent }: GestureResponderEvent) => onPoint(nativeEvent.locationX);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: touch,
    onResponderMove: touch,
    onPointerMove: ({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && onPoint(nativeEvent.offsetX),
    onPointerLeave: ({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && onPoint(),
  };
}

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

type KeyPress = { key: string; preventDefault: () => void };

/** Makes a view a slider, for keyboards and screen readers. The index given to `onSelect` may be out of bounds. */
export function stepping(
  { index, count, text }: { index: number; count: number; text: string },
  onSelect: (index: number) => void,
  onEnter?: () => void,
): ViewProps & { onKeyDown: (event: KeyPress) => void } {
  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    'aria-valuemin': 1,
    'aria-valuemax': count,
    'aria-valuenow': index + 1,
    'aria-valuetext': text,
    accessibilityActions: ADJUSTMENTS,
    onAccessibilityAction: ({ nativeEvent }) => onSelect(index + (nativeEvent.actionName === 'increment' ? 1 : -1)),
    onKeyDown(event: KeyPress) {
      const step = KEY_STEPS[event.key];
      if (step) onSelect(index + step);
      else if (event.key === 'Enter') onEnter?.();
      else return;
      event.preventDefault();
    },
  };
}
