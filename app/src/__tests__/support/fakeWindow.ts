import { Platform } from 'react-native';

/** What the system knows of the app's window when it takes the switcher's picture. */
export const appWindow = { secure: false, blur: 0 };

const keys = new Set<string>();

export const screenCaptureModule = {
  async preventScreenCaptureAsync(key = 'default') {
    if (keys.has(key)) return;
    keys.add(key);
    appWindow.secure = true;
  },
  async allowScreenCaptureAsync(key = 'default') {
    keys.delete(key);
    if (keys.size === 0) appWindow.secure = false;
  },
  async enableAppSwitcherProtectionAsync(blur = 0.5) {
    if (Platform.OS !== 'ios') throw new Error('ScreenCapture.enableAppSwitcherProtectionAsync is not available.');
    appWindow.blur = blur;
  },
};
