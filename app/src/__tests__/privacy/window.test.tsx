import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { appWindow } from '../support/fakeWindow';
import { renderApp } from '../support/renderApp';

test('every window is protected from the app switcher before the app is paused', async () => {
  for (let launch = 0; launch < 2; launch++) {
    Object.assign(appWindow, { secure: false, blur: 0 });
    renderApp();
    await screen.findByText('Welcome', {}, { timeout: 60_000 });
    expect(appWindow).toEqual(Platform.OS === 'android' ? { secure: true, blur: 0 } : { secure: false, blur: 1 });
    screen.unmount();
  }
});
