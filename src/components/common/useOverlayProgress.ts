import { createContext, use, useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const DECELERATING = Easing.bezier(0.05, 0.7, 0.1, 1);
const ACCELERATING = Easing.bezier(0.3, 0, 1, 1);

/** True from an overlay's `close` until it is unmounted. */
export const IsClosingContext = createContext(false);

/**
 * Returns a value that animates from 0 to 1 after mounting, and back while the overlay closes.
 * Layout animations would keep the size that a sheet had when it began to slide in.
 */
export function useOverlayProgress(duration: number) {
  const isClosing = use(IsClosingContext);
  const progress = useSharedValue(0);
  useEffect(() => {
    const easing = isClosing ? ACCELERATING : DECELERATING;
    progress.set(withTiming(isClosing ? 0 : 1, { duration, easing }));
  }, [duration, isClosing, progress]);
  return progress;
}
