import type { Language } from '../types/settings';

/** Inserts a soft hyphen wherever `word` can break. */
type Hyphenator = (word: string) => string;

const loadedHyphenators: Partial<Record<Language, Hyphenator>> = {};

export const findLoadedHyphenator = (language: Language) => loadedHyphenators[language];

/** The patterns are large and few screens need them, so launch does not evaluate them. */
export async function loadHyphenator(language: Language): Promise<void> {
  const { hyphenateSync } = await (language === 'de' ? import('hyphen/de') : import('hyphen/en'));
  loadedHyphenators[language] = hyphenateSync;
}
