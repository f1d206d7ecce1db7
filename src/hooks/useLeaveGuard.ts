import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useConfirmDiscard } from '../components/common/useChoiceDialog';

/** Asks before a screen with unsaved input is left. Returns the way out for after a save. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDone = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isDone.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  // After a prevented swipe back, the stack would focus the field again under the question.
  useEffect(() => {
    if (!hasUnsavedInput || Platform.OS !== 'ios') return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [hasUnsavedInput, navigation]);

  return useCallback(() => {
    if (isDone.current) return;
    isDone.current = true;
    navigation.goBack();
  }, [navigation]);
}
