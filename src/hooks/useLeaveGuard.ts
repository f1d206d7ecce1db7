import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useConfirmDiscard } from '../components/common/useChoiceDialog';

/**
 * Asks before a screen with unsaved input is left. Returns a function that leaves without asking.
 * `usePreventRemove` would render the screen and the navigator on the first keystroke.
 */
export function useLeaveGuard(isDirty: () => boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (isLeavingRef.current || !isDirty()) return;
        event.preventDefault();
        if (await confirmDiscard()) navigation.dispatch(event.data.action);
      }),
    [navigation, isDirty, confirmDiscard],
  );

  return useCallback(() => {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigation.goBack();
  }, [navigation]);
}
