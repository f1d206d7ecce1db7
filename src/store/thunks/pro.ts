import type { AppThunk } from '..';
import type { Billing } from '../../services/billing';
import { proRefunded } from '../events';
import { deviceSettingsChanged } from '../slices/deviceSlice';

type StoreAnswer = 'owned' | 'notOwned' | 'refunded' | 'unavailable';

/** Asks the app store and acts on its answer. Without a definite one, nothing changes. */
export const askStore =
  (question: keyof Billing): AppThunk<Promise<StoreAnswer>> =>
  async (dispatch, getState, { billing }) => {
    // Read first, so that a slow "not owned" cannot undo a purchase made in the meantime.
    const wasOwned = getState().device.proOwned;
    const status = await billing?.[question]().catch(() => undefined);
    if (status === 'owned') dispatch(deviceSettingsChanged({ proOwned: true }));
    if (status === 'notOwned' && wasOwned && question !== 'purchasePro') {
      dispatch(proRefunded());
      return 'refunded';
    }
    return status ?? 'unavailable';
  };
