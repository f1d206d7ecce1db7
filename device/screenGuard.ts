import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenGuard } from '../src/services/lock';

const FULL_BLUR = 1;

export const screenGuard: ScreenGuard = {
  setGuarded(isGuarded) {
    if (Platform.OS === 'android')
      return isGuarded ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isGuarded
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  },
};
