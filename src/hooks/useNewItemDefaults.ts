import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

import type { StackRoutes } from '../types/routes';

export type NewItemDefaults = Pick<StackRoutes['ItemEditor'], 'kind' | 'month'>;

export const SetNewItemDefaultsContext = createContext<(defaults: NewItemDefaults) => void>(
  () => undefined,
);

/** Sets what the tab bar's add button starts an item with, while the calling screen is focused. */
export function useNewItemDefaults({ kind, month }: NewItemDefaults): void {
  const setDefaults = use(SetNewItemDefaultsContext);
  useFocusEffect(
    useCallback(() => {
      setDefaults({ kind, month });
      return () => setDefaults({});
    }, [setDefaults, kind, month]),
  );
}
