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
const unusedVoice = () => ({
  onDevice: true,
  locales: ['en-GB', 'en-US'],
  allowed: true,
  asked: 0,
  open: false,
  starts: [],
  beeps: 0,
  /** The mode of iOS's audio session, which outlasts the recognition. */
  audioMode: 'default',
});
export const voice = unusedVoice();

export function emit(event, payload = null) {
  if (event === 'end') voice.open = false;
  [...listeners].filter((each) => each.event === event).forEach(({ listener }) => listener(payload));
}

const isContinuous = () => voice.starts.at(-1).continuous;

/** Only Android announces speech. Both send partial results, if asked. */
export function beginSpeaking(transcript) {
  if (Platform.OS === 'android') emit('speechstart');
  if (voice.starts.at(-1).interimResults) emit('result', { isFinal: false, results: [{ transcript, confidence: 0 }] });
}

/** A continuous session goes on after a result. */
export function fallSilent() {
  if (voice.open && !isContinuous()) emit('end');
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
      if (Platform.OS === 'ios') voice.audioMode = options.iosCategory?.mode ?? 'measurement';
      else if (!isContinuous()) voice.beeps++;
    },
    abort() {
      emit('error', { error: 'aborted' });
      emit('end');
    },
  },
};

export function resetFakes() {
  Object.assign(light, { system: 0.3, window: null, fails: false });
  Object.assign(voice, unusedVoice());
}
