import { Platform } from 'react-native';

/** The screen as expo-brightness drives it: iOS has one level, Android a window's override above the system's. */
export const light = { system: 0.3, window: null, fails: false };
export const brightnessNow = () => light.window ?? light.system;

export const brightnessModule = {
  getBrightnessAsync: async () => brightnessNow(),
  async setBrightnessAsync(level) {
    if (light.fails) throw new Error('The current activity is no longer available');
    light[Platform.OS === 'android' ? 'window' : 'system'] = level;
  },
  async restoreSystemBrightnessAsync() {
    light.window = null;
  },
};

const listeners = new Set();
export const voice = { onDevice: true, locales: [], allowed: true, asked: 0, open: false, starts: [] };

export function emit(event, payload = null) {
  if (event === 'end') voice.open = false;
  [...listeners].filter((each) => each.event === event).forEach(({ listener }) => listener(payload));
}

export const speechModule = {
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: () => voice.onDevice,
    getSupportedLocales: async () => ({ locales: ['en-GB', 'en-US'], installedLocales: voice.locales }),
    async requestMicrophonePermissionsAsync() {
      voice.asked++;
      return { granted: voice.allowed };
    },
    addListener(event, listener) {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    start(options) {
      voice.starts.push(options);
      voice.open = true;
    },
    abort() {
      emit('error', { error: 'aborted' });
      emit('end');
    },
  },
};

export function resetFakes() {
  Object.assign(light, { system: 0.3, window: null, fails: false });
  Object.assign(voice, {
    onDevice: true,
    locales: ['en-GB', 'en-US'],
    allowed: true,
    asked: 0,
    open: false,
    starts: [],
  });
}
