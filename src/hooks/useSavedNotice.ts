import { useCallback } from 'react';

import { useRootDispatch } from './store';
import { showNotice } from '../components/common/notices';
import { waitUntilSaved } from '../store/thunks/saving';

/** Returns a function that shows `message` once every change dispatched so far is stored. */
export function useSavedNotice() {
  const dispatch = useRootDispatch();
  return useCallback(
    (message: string) =>
      void dispatch(waitUntilSaved()).then((isSaved) => isSaved && showNotice(message)),
    [dispatch],
  );
}
