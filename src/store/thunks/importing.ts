import type { AppThunk } from '..';
import type { LastImport } from '../../types/device';
import type { Household } from '../../types/household';
import { householdReplaced } from '../events';
import { pickHousehold, pickStored } from '../selectors/household';

/** Shelves the household and puts another in its place. If that cannot be stored, nothing changes. */
const swapHousehold =
  (household: Household, note: Omit<LastImport, 'shelf'>): AppThunk<Promise<void>> =>
  async (dispatch, getState, { repository, saver }) => {
    const inUse = getState().device.lastImport?.shelf;
    const shelf = inUse === 'a' ? 'b' : 'a';
    await repository.shelve(shelf, pickStored(getState()));

    const before = pickStored(getState());
    const device = { ...before.device, onboarded: true, lastImport: { ...note, shelf } } as const;
    dispatch(householdReplaced({ ...pickHousehold(household), device }));
    if (!(await saver.flush())) {
      dispatch(householdReplaced(before));
      throw new Error('The household could not be stored.');
    }
    if (inUse) await Promise.allSettled([repository.clearShelf(inUse)]);
  };

export const importHousehold =
  (household: Household): AppThunk<Promise<void>> =>
  (dispatch, _, { clock }) =>
    dispatch(swapHousehold(household, { at: clock.now().toISOString(), undone: false }));

/** Undoes the last import, or redoes it. Either way the household that goes is kept in turn. */
export const revertImport =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { repository }) => {
    const { lastImport } = getState().device;
    const shelved = lastImport && (await repository.readShelf(lastImport.shelf));
    if (!shelved) throw new Error('The earlier household could not be read.');
    await dispatch(swapHousehold(shelved, { at: lastImport.at, undone: !lastImport.undone }));
  };
