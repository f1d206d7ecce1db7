import type { AppThunk } from '..';
import { OperationError } from '../../services/OperationError';
import type { Day } from '../../types/calendar';
import type { DeviceSettings } from '../../types/device';
import type { Household, StoredState } from '../../types/household';
import { householdReplaced } from '../events';
import { pickHousehold, selectToday } from '../selectors/household';
import { restoreCompleted } from '../slices/sessionSlice';

/** Combines `household` with this phone's settings. No earlier external copy contains it. */
export function createRestoredState(
  household: Household,
  device: DeviceSettings,
  today: Day,
): StoredState {
  return {
    ...pickHousehold(household),
    device: {
      ...device,
      onboarded: true,
      externalCopyAt: undefined,
      uncopiedSince: today,
      lastChangedOn: today,
    },
  };
}

/**
 * Replaces the household in storage and then in the store, so a rejection changes neither.
 * `restoredSlot` is the rollback slot that `household` came from, if any.
 */
export const importHousehold =
  (household: Household, restoredSlot?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { repository, saver }) => {
    // The rollback snapshot is taken from storage, so it must hold every pending change.
    await saver.flush();
    if (getState().session.saveStatus === 'writeFailed') throw new OperationError('writeFailed');

    const { device } = getState();
    const today = selectToday(getState());
    let state = createRestoredState(household, device, today);
    await repository.replace(state, restoredSlot);
    // The billing service can change `device` during the write.
    if (getState().device !== device)
      state = createRestoredState(household, getState().device, today);
    dispatch(householdReplaced(state));
    dispatch(restoreCompleted());
  };
