import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { sendAppStateEvent } from './renderScreen';

export const describeOnAndroid = (name, tests) => Platform.OS === 'android' && describe(name, tests);

/** The notification shade takes the window's focus, and the app stays "active". */
export const setShade = (down: boolean) => act(async () => sendAppStateEvent(down ? 'blur' : 'focus'));

/** On Android a Modal is a window of its own, so the app's window blurs a moment after it opens. */
export function letDialogsBlur() {
  if (Platform.OS !== 'android') return;
  Modal.prototype.componentDidMount = () => queueMicrotask(() => sendAppStateEvent('blur'));
  Modal.prototype.componentWillUnmount = () => queueMicrotask(() => sendAppStateEvent('focus'));
}

/** An open Modal takes Back for itself. */
export function pressBack() {
  const dialog = screen.UNSAFE_queryByType(Modal);
  return act(async () => (dialog ? dialog.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}
