import { digitAt, DIGITS } from '@ms-monitoring/core/cognition/keypad';
import type { KeyPress } from '@ms-monitoring/core/cognition/round';
import { useEffect, type RefObject } from 'react';
import type { View, ViewProps, ViewStyle } from 'react-native';

// Otherwise a tap beside a resting finger would zoom the page.
const NO_GESTURES = { style: { touchAction: 'none', userSelect: 'none' } as ViewStyle };

export function useKeypadInput(keypad: RefObject<View | null>, onPress: (press: KeyPress) => void): ViewProps {
  useEffect(() => {
    const element = keypad.current;
    if (!(element instanceof HTMLElement)) return;
    const listening = new AbortController();
    const options = { signal: listening.signal };

    element.addEventListener(
      'pointerdown',
      ({ clientX, clientY, button, timeStamp }) => {
        const digit = digitAt(element.getBoundingClientRect(), { x: clientX, y: clientY });
        if (digit && button === 0) onPress({ digit, atMs: timeStamp, input: 'touch' });
      },
      options,
    );
    element.querySelectorAll('button').forEach((key, index) =>
      key.addEventListener(
        'click',
        ({ detail, timeStamp }) => {
          const digit = DIGITS[index];
          // A click with no pointer behind it comes from Enter, Space or assistive technology.
          if (digit && detail === 0) onPress({ digit, atMs: timeStamp, input: 'keyboard' });
        },
        options,
      ),
    );
    window.addEventListener(
      'keydown',
      ({ key, code, repeat, ctrlKey, metaKey, altKey, timeStamp }) => {
        // The code finds the digit row on layouts where it needs Shift, such as AZERTY.
        const digit = DIGITS.find((each) => key === String(each) || code === `Digit${each}`);
        if (digit && !(repeat || ctrlKey || metaKey || altKey)) onPress({ digit, atMs: timeStamp, input: 'keyboard' });
      },
      options,
    );
    return () => listening.abort();
  }, [keypad, onPress]);
  return NO_GESTURES;
}
