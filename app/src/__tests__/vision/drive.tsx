import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { G } from 'react-native-svg';
import { VisionScreen } from '../../screens/tasks/VisionScreen';
import { measuredScreen } from '../support/measuredScreen';
import { renderScreen } from '../support/renderScreen';
import { pass, stopClockInEachTest, until, untilText } from '../support/stillClock';
import { resetFakes } from './fakes';

stopClockInEachTest();
beforeEach(() => {
  resetFakes();
  AppState.currentState = 'active';
  AccessibilityInfo.isInvertColorsEnabled = async () => false;
});

export async function tap(name, role = 'button') {
  await pass(1000);
  await until(() => screen.queryByRole(role, { name, disabled: false }));
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

/** Opens the Ready page of a patient who scored 0 last time, so no practice is due. */
export async function openIntro(Screen = VisionScreen, settings = []) {
  const sessions = [syntheticSession('vision', { score: [0, 0, 0, 0, 0, 0] })];
  const view = await renderScreen(Screen, { sessions, settings: [measuredScreen(), ...settings] });
  await untilText('Sudden loss of sight, or eye pain?');
  await pass(1000);
  return view;
}

export async function startTest({ answers = 'I tap the letters', Screen = VisionScreen } = {}) {
  const view = await openIntro(Screen);
  await tap(new RegExp(answers), 'radio');
  await tap('Start');
  await untilText('Cover your left eye');
  return view;
}

export async function showLetters() {
  await tap('Show the letters');
  fireEvent(screen.getByTestId('chart-area'), 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
}

export const lettersShown = () =>
  within(screen.getByTestId('letter-line'))
    .UNSAFE_getAllByType(G)
    .flatMap(({ props }) => props.testID?.at(-1) ?? []);

export async function seeNothing() {
  await showLetters();
  await tap('I can’t see any');
  await tap('Next line');
}

export async function skipEye() {
  await tap('Skip this eye');
  await tap('Skip it');
}
