import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';
import { formatNumber } from '../utils/format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // Texts are drawn by React, which never reads them as markup. What people typed is not searched for keys.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
i18next.services.formatter?.add('number', (value: number) => formatNumber(value));

/** For code outside components. */
export const { t } = i18next;
