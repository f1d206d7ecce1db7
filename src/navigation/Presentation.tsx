import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { accentOf, buildTheme } from '../constants/themes';
import { useServices } from '../hooks/useServices';
import { LanguageContext } from '../i18n/useTranslation';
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
    <LanguageContext value={settings.language}>
      <ThemeProvider theme={theme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </LanguageContext>
  );
}
