import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ActionButton } from '../../components/common/ActionButton';

/** Each press shows a new button in the same place, as the next page does. A plus stays the same button. */
function Pages({ plus = false }) {
  const [count, setCount] = useState(0);
  return <ActionButton key={plus ? 0 : count} repeats={plus} label={`${count}`} onPress={() => setCount(count + 1)} />;
}

let nowMs = 0;
const button = () => screen.getByRole('button');

function tap({ afterMs = 5000, downMs = 80, x = 100, slidesOff = false } = {}) {
  const at = () => ({
    nativeEvent: { pageX: x, pageY: 700, timestamp: nowMs, changedTouches: [{ pageX: x, pageY: 700 }] },
  });
  nowMs += afterMs;
  fireEvent(button(), 'touchStart', at());
  nowMs += downMs;
  if (!slidesOff) fireEvent.press(button(), at());
}

const click = (detail) =>
  fireEvent.press(button(), { timeStamp: ++nowMs, nativeEvent: { pageX: 100, pageY: 700, detail } });

test.each([
  ['a touch 200 ms later', () => tap({ afterMs: 120 }), 1],
  ['a touch 300 ms after lifting, 8 mm away', () => tap({ afterMs: 300, x: 150 }), 1],
  ['a bounce that stays down for a while', () => tap({ afterMs: 200, downMs: 700 }), 1],
  ['three more beats of a tremor', () => [1, 2, 3].forEach(() => tap({ afterMs: 200 })), 1],
  ['a touch after a pause', () => tap({ afterMs: 400 }), 2],
  ['a quick touch elsewhere', () => tap({ afterMs: 120, x: 200 }), 2],
  ['a key', () => click(0), 2],
  ['two separate clicks', () => [1, 1].forEach(click), 3],
  ['a double click', () => [1, 2].forEach(click), 2],
  ["TalkBack's click", () => fireEvent.press(button(), { nativeEvent: {} }), 2],
  ["VoiceOver's double tap", () => fireEvent(button(), 'accessibilityTap'), 2],
])('a tap and then %s', (_, second, presses) => {
  render(<Pages />);
  tap();
  second();
  expect(button()).toHaveTextContent(`${presses}`);
});

test('a touch that pressed nothing does not use up the next one', () => {
  render(<Pages />);
  tap({ slidesOff: true });
  tap({ afterMs: 150 });
  expect(button()).toHaveTextContent('1');
});

test('a plus counts every quick tap, but not one that falls through to it', () => {
  render(<Pages />);
  tap();
  render(<Pages plus />);
  tap({ afterMs: 150 });
  expect(button()).toHaveTextContent('0');
  [500, 150, 150].forEach((afterMs) => tap({ afterMs }));
  expect(button()).toHaveTextContent('3');
});
