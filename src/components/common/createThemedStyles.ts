import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { Theme } from '../../constants/themes';

/**
 * Returns a hook for a style sheet that is built once per theme. A styled component evaluates its
 * template on every render, which is too slow for parts that a screen mounts by the dozen.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
