import {
  AndroidHaptics,
  impactAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Feedback } from '../src/services/feedback';

/** Android's own haptics follow the system's touch feedback setting, and its vibrator does not. */
function playHaptic(androidHaptic: AndroidHaptics, playIosHaptic: () => Promise<void>): void {
  const result =
    Platform.OS === 'android' ? performAndroidHapticsAsync(androidHaptic) : playIosHaptic();
  // A phone without haptics rejects, which leaves nothing to report.
  result.catch(() => undefined);
}

export const feedback: Feedback = {
  playSelectionHaptic: () => playHaptic(AndroidHaptics.Clock_Tick, selectionAsync),
  playImpactHaptic: () => playHaptic(AndroidHaptics.Long_Press, impactAsync),
  moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
