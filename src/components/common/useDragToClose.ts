import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { duration } from '../../constants/tokens';

const ACTIVATION_DISTANCE = 8;
const CLOSING_DISTANCE = 80;
/** In points per second. */
const CLOSING_VELOCITY = 800;

/** Returns a downward pan gesture that calls `onClose`, and the style that follows the finger. */
export function useDragToClose(onClose: () => void) {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const shouldClose =
        isCompleted && (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY);
      if (shouldClose) scheduleOnRN(onClose);
      // A sheet with unsaved input asks first and stays mounted, so it returns in either case.
      offset.set(withDelay(shouldClose ? duration.slide : 0, withTiming(0)));
    });

  return { dragGesture, dragStyle };
}
