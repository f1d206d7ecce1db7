import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { useFeedback } from './useFeedback';
import { radius, space } from '../../constants/tokens';
import { useTranslation } from '../../i18n/useTranslation';

interface Props {
  children: ReactNode;
  onDelete(): void;
}

/** Calls `onDelete` on a swipe to the left. The row returns, because `onDelete` may ask first. */
export function SwipeToDelete({ children, onDelete }: Props) {
  const styles = useStyles();
  const feedback = useFeedback();
  // Most rows are never swiped, and need no views for the label.
  const [wasDragged, setDragged] = useState(false);
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={80}
      overshootRight={false}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          {wasDragged && <DeleteLabel />}
        </View>
      )}
      onSwipeableOpenStartDrag={() => setDragged(true)}
      onSwipeableOpen={() => swipeableRef.current?.close()}
      onSwipeableWillOpen={() => {
        feedback.playImpactHaptic();
        onDelete();
      }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

function DeleteLabel() {
  const { t } = useTranslation();
  return (
    <>
      <Icon name="trash-outline" tone="expense" />
      <Text variant="tag" tone="expense">
        {t('common.delete')}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: {
    width: 104,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.expenseTint,
  },
}));
