import { languageAmong } from '@ms-monitoring/core/locales/languages';
import { useCallback, useEffect, useRef } from 'react';
import { useAuth } from '../contexts/AuthContext';
import { useLanguage } from '../contexts/LanguageContext';
import { api } from '../services/api';
import { useWakeUps } from './useWakeUps';

/** Tells the server this language once, so that two open devices do not keep overruling each other. */
export function useMailLanguage(): void {
  const { language } = useLanguage();
  const { account } = useAuth();
  const onServer = account && languageAmong([account.user.language]);
  /** Null after a request whose outcome is not known. */
  const told = useRef<string | null>(undefined);
  const queue = useRef(Promise.resolve());

  const tell = useCallback(() => {
    const ifNeeded = async () => {
      if (!onServer || language === (told.current === undefined ? onServer : told.current)) return;
      told.current = null;
      await api('putLanguage', { body: { language } });
      told.current = language;
    };
    // The next wake-up or launch tries again.
    queue.current = queue.current.then(ifNeeded).catch(() => undefined);
  }, [language, onServer]);

  useEffect(tell, [tell]);
  useWakeUps(tell, tell);
}
