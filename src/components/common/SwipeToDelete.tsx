import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { useFeedback } from './useFeedback';
import { radius, space } from '../../constants/tokens';

const LABEL_WIDTH = 104;
const MAX_DISTANCE = LABEL_WIDTH + space.sm;
const ACTIVATION_DISTANCE = 10;
const DELETING_DISTANCE = 80;

interface Props {
  children: ReactNode;
  onDelete(): void;
}

/**
 * Calls `onDelete` on a swipe to the left. The row returns, because `onDelete` may ask first.
 * `ReanimatedSwipeable` would mount six animated views and two gestures for each row.
 */
export function SwipeToDelete({ children, onDelete }: Props) {
  const styles = useStyles();
  const feedback = useFeedback();
  const [isLabelVisible, setLabelVisible] = useState(false);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function deleteRow() {
    feedback.playImpactHaptic();
    onDelete();
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setLabelVisible, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(Math.max(translationX, -MAX_DISTANCE), 0)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -DELETING_DISTANCE) scheduleOnRN(deleteRow);
      offset.set(
        withTiming(0, undefined, (isFinished) => {
          if (isFinished) scheduleOnRN(setLabelVisible, false);
        }),
      );
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isLabelVisible && <DeleteLabel />}
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function DeleteLabel() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={useStyles().label}>
      <Icon name="trash-outline" tone="expense" />
      <Text variant="tag" tone="expense">
        {t('common.delete')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'hidden' },
  label: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: LABEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.expenseTint,
  },
}));
