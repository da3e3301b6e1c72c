import { BOARD_MM } from '@ms-monitoring/core/dexterity/geometry';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PinchSurface } from '../../components/dexterity/PinchSurface';
import { UNTESTABLE } from '../../components/sides/useUntestable';
import { DOMINANT_HAND } from '../../config/profileSettings';
import { DexterityScreen } from '../../screens/tasks/DexterityScreen';
import { measuredScreen, POINTS_PER_MM } from '../support/measuredScreen';
import { renderScreen } from '../support/renderScreen';
import { pass, pressButton, stopClockInEachTest, untilText } from '../support/stillClock';

stopClockInEachTest();

const around = ({ x, y }, reachMm) =>
  [-1, 1].map((side, id) => ({ id, x: (x + side * reachMm) * POINTS_PER_MM, y: y * POINTS_PER_MM }));

async function takeHand(side, pinches) {
  await pressButton(`Start ${side} hand`);
  await pass(3001);
  const layout = { width: BOARD_MM.width * POINTS_PER_MM, height: BOARD_MM.height * POINTS_PER_MM };
  fireEvent(screen.getByTestId('pinch-surface'), 'layout', { nativeEvent: { layout } });
  await pass(100);
  const { handlers } = getByGestureTestId('pinch');
  for (const { target, goal } of screen.UNSAFE_getByType(PinchSurface).props.plan.trials.slice(0, pinches)) {
    await pass(1000);
    handlers.onTouchesDown({ allTouches: around(target, 18) });
    handlers.onTouchesMove({ allTouches: around(target, 6) });
    handlers.onTouchesMove({ allTouches: around(goal, 6) });
    handlers.onTouchesUp({ allTouches: around(goal, 6), changedTouches: around(goal, 6) }, { end: () => undefined });
  }
  await pass(30_000);
  await untilText('Time is up');
  await pass(2000);
}

const openAsLeftHander = () =>
  renderScreen(DexterityScreen, {
    sessions: [syntheticSession('dexterity', { score: [3, 3], conditions: { dominantHand: 'left' } })],
    settings: [measuredScreen(), [DOMINANT_HAND, 'left']],
  });

test('both hands are scored from gesture events, dominant first, and saved', async () => {
  const { savedSessions } = await openAsLeftHander();
  await pressButton('Start');
  await takeHand('left', 5);
  await takeHand('right', 2);
  await untilText('2 pinches higher than last time');
  expect(savedSessions('dexterity')[1].results).toMatchObject([
    { hand: 'dominant', pinches: 5, drops: 0 },
    { hand: 'nonDominant', pinches: 2, drops: 0 },
  ]);
});

test('skipping both hands is recorded as unable, and a hand that is left out for good is not asked for again', async () => {
  const { savedSessions, data } = await openAsLeftHander();
  await pressButton('Start');
  await pressButton("I can't use this hand");
  fireEvent.press(screen.getByRole('switch', { name: 'Always leave this hand out' }));
  await pressButton('Skip this hand');
  await pressButton('Stop');
  await pressButton('Stop the test');
  await pressButton('Retry');
  await untilText('Your left hand is left out, as you asked.');
  await pressButton('Start');
  await untilText('Start right hand');
  await pressButton("I can't use this hand");
  await pressButton('Skip this hand');
  await untilText('Unable to use either hand');
  expect(savedSessions('dexterity').at(-1)).toMatchObject({ status: 'aborted', reason: 'neitherHand' });
  expect(data.store.settings.get(UNTESTABLE.hand)).toEqual(['left']);
});
