import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back each time the app returns to the foreground. */
export function useOnResume(callback: () => void): void {
  const onResume = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') onResume();
    });
    return () => subscription.remove();
  }, []);
}
