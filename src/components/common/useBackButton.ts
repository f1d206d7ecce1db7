import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsCoveredRef } from './Coverable';

/** Takes Android's back button away from the screens while the component is not covered. */
export function useBackButton(onPress?: () => void): void {
  const isCoveredRef = useIsCoveredRef();
  const onBack = useEffectEvent(() => {
    // The newest handler is called first, and a sheet can open under the lock screen.
    if (isCoveredRef.current) return false;
    onPress?.();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => subscription.remove();
  }, []);
}
