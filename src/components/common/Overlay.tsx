import { memo, type ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from './createThemedStyles';
import { PressGuard } from './PressGuard';
import { useBackButton } from './useBackButton';
import { useIsPainted } from './useIsPainted';
import { useOverlayProgress } from './useOverlayProgress';
import { duration } from '../../constants/tokens';

/** Its first render holds only the scrim, so that the fade runs while `children` render. */
export const Overlay = memo(function Overlay({ children }: { children: ReactNode }) {
  const isPainted = useIsPainted();
  // A sheet subscribes one commit later, so its own handler takes precedence over this one.
  useBackButton();
  return (
    <>
      <Scrim />
      {isPainted && children}
      {/* The host's guard starts with the scrim, and a slow render would use up its time. */}
      {isPainted && <PressGuard />}
    </>
  );
});

function Scrim() {
  const progress = useOverlayProgress(duration.fade);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return <Animated.View style={[useStyles().scrim, fadeStyle]} testID="scrim" />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
