import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmDiscard } from '../components/common/useChoiceDialog';

/** Asks before a screen with unsaved input is left. Returns the way out for after a save. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDone = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isDone.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    if (isDone.current) return;
    isDone.current = true;
    navigation.goBack();
  }, [navigation]);
}
