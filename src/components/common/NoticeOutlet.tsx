import { useState } from 'react';
import { View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createThemedStyles } from './createThemedStyles';
import { type Notice, useCurrentNotice } from './notices';
import { PressGuard } from './PressGuard';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { duration, radius, size, space } from '../../constants/tokens';

const ENTERING = FadeIn.duration(duration.fade);

/**
 * Draws the current notice in space of its own, so that it covers no control. Every screen and
 * sheet has one, and only the uncovered one draws. A sheet's leaves out a notice with an action,
 * which could change the data that the sheet is about.
 */
export function NoticeOutlet({ isInSheet = false }: { isInSheet?: boolean }) {
  const styles = useStyles();
  const notice = useCurrentNotice();
  const [lastHeight, setLastHeight] = useState(0);

  if (!notice || (isInSheet && notice.action)) {
    // Guards the content that takes the notice's place.
    return (
      lastHeight > 0 && (
        <PressGuard style={[styles.vacatedArea, { top: -lastHeight, height: lastHeight }]} />
      )
    );
  }
  return (
    <View
      key={notice.id}
      style={styles.area}
      onLayout={({ nativeEvent }) => setLastHeight(nativeEvent.layout.height)}
    >
      <NoticeBar notice={notice} />
      <PressGuard />
    </View>
  );
}

function NoticeBar({ notice: { message, action } }: { notice: Notice }) {
  const styles = useStyles();
  function runAction() {
    hideMessage();
    action?.onPress();
  }
  return (
    <Animated.View entering={ENTERING} style={styles.bar} testID="notice">
      <Touchable
        accessible={false}
        tabIndex={-1}
        role="status"
        style={styles.message}
        onPress={() => hideMessage()}
      >
        <Text variant="caption" tone="page">
          {message}
        </Text>
      </Touchable>
      {action && (
        <Touchable style={styles.action} onPress={runAction}>
          <Text variant="label" tone="page" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const part = {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    justifyContent: 'center',
  } as const;
  return {
    area: { paddingVertical: space.sm, paddingHorizontal: space.md },
    vacatedArea: { position: 'absolute', left: 0, right: 0 },
    bar: {
      minHeight: size.field,
      flexDirection: 'row',
      borderRadius: radius.card,
      backgroundColor: colors.text,
    },
    message: { ...part, flex: 1 },
    action: { ...part, maxWidth: '65%' },
    actionLabel: { textDecorationLine: 'underline' },
  };
});
