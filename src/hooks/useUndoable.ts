import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showNotice } from '../components/common/notices';
import type { AppThunk } from '../store';
import { useRootStore } from './store';
import { canUndo, runUndoable, undo } from '../store/thunks/undo';

/** Dispatches an action and says so in a notice with Undo, which goes with the next change. */
export function useUndoable() {
  const store = useRootStore();
  const { t } = useTranslation();

  return useCallback(
    (action: UnknownAction | AppThunk, message: string) => {
      const undoable = store.dispatch(runUndoable(action));
      const hide = showNotice(message, {
        label: t('common.undo'),
        onPress: () => store.dispatch(undo(undoable)),
      });
      const unsubscribe = store.subscribe(() => {
        if (canUndo(store.getState(), undoable)) return;
        unsubscribe();
        hide();
      });
    },
    [store, t],
  );
}
