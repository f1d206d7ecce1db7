import type { Language } from '../types/settings';

/** Inserts a soft hyphen wherever `word` can break. */
type Hyphenator = (word: string) => string;

/** Four letters that four more follow. The patterns leave such runs in words of other languages. */
const UNBROKEN_RUN = /[^\u00AD]{4}(?=[^\u00AD]{4})/g;

const loadedHyphenators: Partial<Record<Language, Hyphenator>> = {};

export const findLoadedHyphenator = (language: Language) => loadedHyphenators[language];

/** The patterns are large and few screens need them, so launch does not evaluate them. */
export async function loadHyphenator(language: Language): Promise<void> {
  const { hyphenateSync } = await (language === 'de'
    ? import('hyphen/de')
    : import('hyphen/en-gb'));
  loadedHyphenators[language] = (word) => hyphenateSync(word).replace(UNBROKEN_RUN, '$&\u00AD');
}
