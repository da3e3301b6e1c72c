import { getLocales } from 'expo-localization';
import { Platform, Settings } from 'react-native';

/** A phone's app has no page whose language could be named. */
export function markPageLanguage(_tag: string): void {}

/** From the next launch, iOS words its permission prompts for this app in that language. Android's are its own. */
export function askSystemFor(tag: string): void {
  if (Platform.OS === 'ios' && getLocales()[0].languageTag !== tag) Settings.set({ AppleLanguages: [tag] });
}
