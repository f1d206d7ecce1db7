import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import { TEXTS } from './texts';
import type { Language } from '../types/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof TEXTS]: (typeof TEXTS)[Feature]['en'] } };
  }
}

/** Caches the texts that take no values. i18next resolves a key anew on every call. */
function cacheConstantTexts(t: TFunction): TFunction {
  const textsByKey = new Map<unknown, unknown>();
  return new Proxy(t, {
    apply(translate, thisArgument, args: unknown[]): unknown {
      if (args.length > 1) return Reflect.apply(translate, thisArgument, args);
      const key = args[0];
      if (!textsByKey.has(key)) textsByKey.set(key, Reflect.apply(translate, thisArgument, args));
      return textsByKey.get(key);
    },
  });
}

function createTranslator(language: Language): TFunction {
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
  return cacheConstantTexts(instance.t);
}

/** One instance for each language, so that a switch shows in the very next render. */
const TRANSLATORS = { en: createTranslator('en'), de: createTranslator('de') };

export const translatorFor = (language: Language): TFunction => TRANSLATORS[language];
