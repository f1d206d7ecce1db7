import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** Remembers its last result alone. The default would keep one for every month ever shown. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});
