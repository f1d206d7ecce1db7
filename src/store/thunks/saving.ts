import type { AppThunk } from '..';

/** Resolves once every change dispatched so far is stored. It stays pending while saves fail. */
export const waitUntilSaved =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { saver }) =>
    saver.waitUntilSaved();
