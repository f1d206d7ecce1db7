import { type EventArg, type NavigationAction, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { useConfirmDiscard } from '../components/common/useChoiceDialog';

type RemoveEvent = EventArg<'beforeRemove', true, { action: NavigationAction }>;

/**
 * Asks before a screen with unsaved input is left. Returns a function that leaves without asking.
 * `usePreventRemove` would render the screen and the navigator on the first keystroke.
 */
export function useLeaveGuard(isDirty: () => boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingRef = useRef(false);

  const onBeforeRemove = useEffectEvent(async (event: RemoveEvent) => {
    if (isLeavingRef.current || !isDirty()) return;
    event.preventDefault();
    if (await confirmDiscard()) navigation.dispatch(event.data.action);
  });
  useEffect(() => navigation.addListener('beforeRemove', onBeforeRemove), [navigation]);

  return useCallback(() => {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigation.goBack();
  }, [navigation]);
}
