import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { findPayment } from '../budget/payments';
import { getEntryParams } from '../components/entries/getEntryParams';
import { useRootStore } from '../hooks/store';
import { useServices } from '../hooks/useServices';
import type { ReminderTarget } from '../services/notifier';
import type { RootState } from '../store/rootReducer';
import { selectItem } from '../store/selectors/household';
import type { StackRoutes } from '../types/routes';

/** Pushing keeps the open screen, and any unsaved input in it. */
const createPushAction = <Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]) =>
  StackActions.push(name, params);

/** Returns `undefined` if the item or payment no longer exists. */
function createOpenAction(state: RootState, { itemId, paymentKey }: ReminderTarget) {
  const item = selectItem(state, itemId);
  if (!item) return undefined;
  if (!paymentKey) return createPushAction('ItemContract', { itemId });
  const payment = findPayment(item, paymentKey);
  return payment && createPushAction('EntryDetail', getEntryParams(payment));
}

/**
 * Opens what a tapped reminder announces. Returns props for the `NavigationContainer`, which the
 * app lock hides until the user has unlocked it.
 */
export function useReminderNavigation() {
  const { notifier } = useServices();
  const store = useRootStore();
  const ref = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (!isReady) return undefined;
    return notifier.subscribeToTaps((target) => {
      const action = createOpenAction(store.getState(), target);
      if (action) ref.dispatch(action);
    });
  }, [isReady, notifier, ref, store]);

  return { ref, onReady: () => setReady(true) };
}
