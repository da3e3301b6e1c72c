import { SPOKEN_LANGUAGE, type Guess } from '@ms-monitoring/core/vision/spoken';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recogniser } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { currentLanguage } from '../../locales/i18n';

const SILENCE_ERRORS = ['no-speech', 'speech-timeout', 'aborted'];
/** About how long after speech begins its first partial result comes. */
const PARTIAL_LAG_MS = 400;

export interface Listener {
  expectedWords: readonly string[];
  /** No guesses means speech that was not understood. `spokenAtMs` is on the clock of `performance.now()`. */
  onHeard: (guesses: Guess[], spokenAtMs: number) => void;
  onFailed: () => void;
}

/**
 * The English that this phone recognises by itself, or null. Where on-device recognition is missing, the library drops
 * the request for it and sends the sound to a server, so this is checked before the microphone opens.
 */
async function onDeviceLanguage(): Promise<string | null> {
  try {
    if (currentLanguage() !== SPOKEN_LANGUAGE || !recogniser.supportsOnDeviceRecognition()) return null;
    // Empty up to Android 12, where the library cannot insist on the on-device recogniser.
    const { installedLocales } = await recogniser.getSupportedLocales({});
    const english = installedLocales.filter((locale) => locale.startsWith(`${SPOKEN_LANGUAGE}-`));
    const own = english.find((locale) => locale === getLocales()[0]?.languageTag);
    // iOS answers the first question only for the phone's own language.
    return own ?? (Platform.OS === 'android' ? english[0] : null) ?? null;
  } catch {
    return null;
  }
}

export const canRecogniseSpeech = async (): Promise<boolean> => (await onDeviceLanguage()) !== null;

/** Only the microphone: iOS's separate speech permission is for recognition on Apple's servers. */
export const askForMicrophone = async (): Promise<boolean> =>
  (await recogniser.requestMicrophonePermissionsAsync()).granted;

/** Reports one short utterance after another, until the returned function is called. */
export function listen({ expectedWords, onHeard, onFailed }: Listener): () => void {
  let stopped = false;
  let opened = false;
  let reported = false;
  let spokenAtMs: number | null = null;
  // Android beeps at each start and end unless it is continuous; iOS then waits for ever to call a result final.
  const continuous = Platform.OS === 'android';

  function stop() {
    if (stopped) return;
    stopped = true;
    subscriptions.forEach((subscription) => subscription.remove());
    if (opened) recogniser.abort();
  }

  function fail() {
    if (stopped) return;
    stop();
    onFailed();
  }

  async function open() {
    const lang = await onDeviceLanguage();
    if (stopped) return;
    if (!lang) return fail();
    opened = true;
    reported = false;
    spokenAtMs = null;
    recogniser.start({
      lang,
      requiresOnDeviceRecognition: true,
      continuous,
      // On iOS they are the only sign that speech has begun.
      interimResults: true,
      maxAlternatives: 3,
      contextualStrings: [...expectedWords],
      iosTaskHint: 'confirmation',
      // The library's own choice, 'measurement', stays on afterwards and quietens the walk's cues.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
    });
  }

  function report(guesses: Guess[]) {
    // iOS 18 can report one utterance as final twice.
    if (reported) return;
    reported = true;
    onHeard(guesses, spokenAtMs ?? performance.now());
    if (continuous && !stopped) recogniser.abort();
  }

  const subscriptions = [
    recogniser.addListener('speechstart', () => (spokenAtMs ??= performance.now())),
    recogniser.addListener('result', ({ isFinal, results }) => {
      if (results.length === 0) return;
      spokenAtMs ??= performance.now() - PARTIAL_LAG_MS;
      if (isFinal) report(results);
    }),
    // Silence arrives as this too.
    recogniser.addListener('nomatch', () => spokenAtMs !== null && report([])),
    recogniser.addListener('error', ({ error }) => SILENCE_ERRORS.includes(error) || fail()),
    recogniser.addListener('end', () => opened && open().catch(fail)),
  ];
  open().catch(fail);
  return stop;
}
