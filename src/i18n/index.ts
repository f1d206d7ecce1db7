import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import { TEXTS } from './texts';
import type { Language } from '../types/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof TEXTS]: (typeof TEXTS)[Feature]['en'] } };
  }
}

function createI18n(language: Language): i18n {
  const translation = Object.fromEntries(
    Object.entries(TEXTS).map(([feature, texts]) => [feature, texts[language]]),
  );
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // Texts end up in native views, never in markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance for each language, so that a switch shows in the very next render. */
export const I18N: Record<Language, i18n> = { en: createI18n('en'), de: createI18n('de') };

export const translatorFor = (language: Language): TFunction => I18N[language].t;
