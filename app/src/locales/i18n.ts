import { languageAmong, type Language } from '@ms-monitoring/core/locales/languages';
import i18next, { type PostProcessorModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { formatIn, formatNumber } from '../utils/format';
import type * as english from '@ms-monitoring/core/locales/en/app/index';
import './pluralRules';

export type Texts = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

/** A sentence that ends in "9 janv." takes no second full stop. */
const oneFullStop: PostProcessorModule = {
  type: 'postProcessor',
  name: 'oneFullStop',
  process: (text, _key, values) =>
    Object.values<unknown>(values)
      .filter((value) => typeof value === 'string' && value.endsWith('.'))
      .reduce<string>((sentence, value) => sentence.split(`${value}.`).join(`${value}`), text),
};

void i18next
  .use(initReactI18next)
  .use(oneFullStop)
  .init({
    postProcess: oneFullStop.name,
    resources: {},
    fallbackLng: false,
    initAsync: false,
    // Texts are drawn by React, which never reads them as markup. What people typed is not searched for keys.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
i18next.services.formatter?.add('number', (value: number) => formatNumber(value));

/** From now on texts, plurals, dates and numbers are in this language. */
export function switchTo(language: Language, texts: object): void {
  formatIn(language);
  i18next.addResourceBundle(language, 'translation', { ...texts });
  void i18next.changeLanguage(language);
}

export const currentLanguage = (): Language => languageAmong([i18next.language]);

/** A group of texts in the language in use, for asking which keys it has. */
export const textsOf = <Group extends keyof Texts>(group: Group): Texts[Group] =>
  i18next.getResource(currentLanguage(), 'translation', group);

/** For code outside components. */
export const { t } = i18next;
