import type { AppThunk } from '..';

/**
 * Resolves to true once every change dispatched so far is stored, and stays pending while saves
 * fail. Resolves to false if the store has just discarded a change because of a limit.
 */
export const waitUntilSaved =
  (): AppThunk<Promise<boolean>> =>
  async (_, getState, { saver }) => {
    if (getState().session.exceededLimit) return false;
    await saver.waitUntilSaved();
    return true;
  };
