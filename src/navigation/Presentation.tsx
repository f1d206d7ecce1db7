import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { accentOf, buildTheme } from '../constants/themes';
import { useServices } from '../hooks/useServices';
import { I18N } from '../i18n';
import type { Settings } from '../types/settings';

interface Props {
  settings: Settings;
  proOwned?: boolean;
  children: ReactNode;
}

/** Gives its children their language and theme. The splash stays up until there is one of these. */
export function Presentation({ settings, proOwned = false, children }: Props) {
  const { appWindow } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = settings.appearance === 'system' ? systemScheme : settings.appearance;
  const accent = accentOf(settings.themeId, proOwned);
  const theme = useMemo(() => buildTheme(accent, scheme), [accent, scheme]);

  useEffect(() => appWindow.hideSplash(), [appWindow]);
  useEffect(() => appWindow.setBackground(theme.colors.page), [appWindow, theme]);
  useEffect(
    () => appWindow.setAppearance(settings.appearance, scheme),
    [appWindow, settings.appearance, scheme],
  );

  return (
    <I18nextProvider i18n={I18N[settings.language]}>
      <ThemeProvider theme={theme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
