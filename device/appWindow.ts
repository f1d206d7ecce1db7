import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

import type { AppWindow } from '../src/services';

void preventAutoHideAsync();

export const appWindow: AppWindow = {
  hideSplash: () => void hide(),
  setBackground: (color) => void setBackgroundColorAsync(color),
};
