import { useEffect, useReducer } from 'react';
import { Text, type TextProps } from 'react-native';

import { findLoadedHyphenator, loadHyphenator } from '../../i18n/hyphenation';
import { useTranslation } from '../../i18n/useTranslation';

interface Props extends TextProps {
  /** The words of `children` that are wider than a line. */
  words: readonly string[];
  children: string;
}

/** Breaks `words` at their syllables. iOS would break them at any letter, without a hyphen. */
export function HyphenatedText({ words, children, ...rest }: Props) {
  const { language } = useTranslation();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  const hyphenate = findLoadedHyphenator(language);
  useEffect(() => {
    // After a failed load, the text stays readable without hyphens.
    if (!hyphenate) loadHyphenator(language).then(forceRender, () => undefined);
  }, [hyphenate, language]);

  return (
    // Android ignores soft hyphens at its default frequency. A screen reader can pause at them.
    <Text android_hyphenationFrequency="normal" aria-label={children} {...rest}>
      {hyphenate
        ? words.reduce((text, word) => text.replace(word, hyphenate(word)), children)
        : children}
    </Text>
  );
}
