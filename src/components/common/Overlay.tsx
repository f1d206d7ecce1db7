import type { ReactNode } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createThemedStyles } from './createThemedStyles';
import { PressGuard } from './PressGuard';
import { useBackButton } from './useBackButton';
import { useIsPainted } from './useIsPainted';
import { duration } from '../../constants/tokens';

const ENTERING = FadeIn.duration(duration.fade);
const EXITING = FadeOut.duration(duration.fade);

/** Its first render holds only the scrim, so that the fade runs while `children` render. */
export function Overlay({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isPainted = useIsPainted();
  // A sheet subscribes one commit later, so its own handler takes precedence over this one.
  useBackButton();
  return (
    <>
      <Animated.View entering={ENTERING} exiting={EXITING} style={styles.scrim} testID="scrim" />
      {isPainted && children}
      {/* The host's guard starts with the scrim, and a slow render would use up its time. */}
      {isPainted && <PressGuard />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
