import { NavigationBar } from 'expo-navigation-bar';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { AppWindow } from '../src/services';

void preventAutoHideAsync();

export const appWindow: AppWindow = {
  hideSplash: () => void hide(),
  setBackground: (color) => void setBackgroundColorAsync(color),
  setAppearance(appearance, scheme) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    // The style names the colour of the bar's buttons.
    if (Platform.OS === 'android') NavigationBar.setStyle(scheme === 'dark' ? 'light' : 'dark');
  },
};
