import type { LanguageFolder } from '../language';
import { questionnaires } from './questionnaires';

export const en: LanguageFolder = {
  name: 'English',
  notLoaded: { message: 'This could not be loaded. Check your connection.', tryAgain: 'Try again' },
  questionnaires,
  loadAppWords: () => import('./app'),
  loadServerWords: () => import('./server'),
};
