import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';

import { showNotice } from '../components/common/notices';
import { useTranslation } from '../i18n/useTranslation';
import type { AppThunk } from '../store';
import { useRootStore } from './store';
import { waitUntilSaved } from '../store/thunks/saving';
import { canUndo, runUndoable, undo } from '../store/thunks/undo';

/**
 * Returns a function that dispatches `action` immediately, and shows `message` with Undo once the
 * change is stored. The next change to the household hides the notice.
 */
export function useUndoable() {
  const store = useRootStore();
  const { t } = useTranslation();

  return useCallback(
    (action: UnknownAction | AppThunk, message: string) => {
      const undoable = store.dispatch(runUndoable(action));
      const isLatestChange = () => canUndo(store.getState(), undoable);

      void store.dispatch(waitUntilSaved()).then((isSaved) => {
        if (!isSaved || !isLatestChange()) return;
        const hideNotice = showNotice(message, {
          label: t('common.undo'),
          onPress: () => store.dispatch(undo(undoable)),
        });
        const unsubscribe = store.subscribe(() => {
          if (isLatestChange()) return;
          unsubscribe();
          hideNotice();
        });
      });
    },
    [store, t],
  );
}
