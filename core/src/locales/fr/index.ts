import type { LanguageFolder } from '../language';
import { questionnaires } from './questionnaires';

export const fr: LanguageFolder = {
  name: 'Français',
  notLoaded: { message: 'Le chargement a échoué. Vérifiez votre connexion.', tryAgain: 'Réessayer' },
  questionnaires,
  loadAppWords: () => import('./app'),
  loadServerWords: () => import('./server'),
};
