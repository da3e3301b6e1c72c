import { DEFAULT_LANGUAGE, languageAmong, LANGUAGES, type Language } from '@ms-monitoring/core/locales/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createContext, useCallback, useContext, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { switchTo } from '../locales/i18n';
import { askSystemFor, markPageLanguage } from '../services/device/language';
import { localeTag } from '../utils/format';
import { loadScript } from '../utils/script';

const STORAGE_KEY = 'ms-monitoring.language';

interface LanguageChoice {
  language: Language;
  /** Rejects, and changes nothing, if the language's texts cannot be fetched. */
  choose: (language: Language) => Promise<void>;
}

const LanguageContext = createContext<LanguageChoice>({
  language: DEFAULT_LANGUAGE,
  choose: () => Promise.reject(new Error('LanguageProvider is missing')),
});

async function languageAtLaunch(): Promise<Language> {
  const chosen = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  return languageAmong([chosen, ...getLocales().map(({ languageTag }) => languageTag)]);
}

interface LanguageProviderProps {
  children: ReactNode;
  /** Stands in for the whole app, which has no texts yet. */
  whenNotLoaded: (language: Language, tryAgain: () => void) => ReactNode;
}

export function LanguageProvider({ children, whenNotLoaded }: LanguageProviderProps) {
  const [language, setLanguage] = useState<Language>();
  const [notLoaded, setNotLoaded] = useState<Language>();
  const wanted = useRef<Language>(undefined);

  /** False if another language was asked for meanwhile. */
  const show = useCallback(async (next: Language) => {
    wanted.current = next;
    const texts = await loadScript(LANGUAGES[next].loadAppWords);
    if (wanted.current !== next) return false;
    switchTo(next, texts);
    markPageLanguage(next);
    setLanguage(next);
    return true;
  }, []);

  const launch = useCallback(() => {
    void languageAtLaunch().then((first) => show(first).catch(() => setNotLoaded(first)));
  }, [show]);
  useEffect(launch, [launch]);

  const choice = useMemo(() => {
    const choose = async (next: Language) => {
      if (!(await show(next))) return;
      askSystemFor(localeTag());
      await AsyncStorage.setItem(STORAGE_KEY, next);
    };
    return language && { language, choose };
  }, [language, show]);

  if (choice) return <LanguageContext value={choice}>{children}</LanguageContext>;
  return notLoaded && whenNotLoaded(notLoaded, launch);
}

export const useLanguage = (): LanguageChoice => useContext(LanguageContext);
