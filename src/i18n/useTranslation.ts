import { createContext, use } from 'react';

import { translatorFor } from '.';
import type { Language } from '../types/settings';

export const LanguageContext = createContext<Language>('en');

/** One context read. The hook of react-i18next subscribes and binds a `t` in every component. */
export function useTranslation() {
  const language = use(LanguageContext);
  return { t: translatorFor(language), language };
}
