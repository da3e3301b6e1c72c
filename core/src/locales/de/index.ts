import type { LanguageFolder } from '../language';
import { questionnaires } from './questionnaires';

export const de: LanguageFolder = {
  name: 'Deutsch',
  notLoaded: { message: 'Das konnte nicht geladen werden. Prüfen Sie Ihre Verbindung.', tryAgain: 'Erneut versuchen' },
  questionnaires,
  loadAppWords: () => import('./app'),
  loadServerWords: () => import('./server'),
};
