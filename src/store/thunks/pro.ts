import type { AppThunk } from '..';
import type { Billing, ProStatus } from '../../services/billing';
import { withTimeout } from '../../services/timeout';
import { proRefunded } from '../events';
import { deviceSettingsChanged } from '../slices/deviceSlice';

const BILLING_TIMEOUT_MS = 30_000;

type BillingResult = ProStatus | 'refunded' | 'unavailable' | 'timeout';

/** Calls the app store. Only a definite status changes anything, also one after the timeout. */
export const callBilling =
  (method: keyof Billing): AppThunk<Promise<BillingResult>> =>
  async (dispatch, getState, { billing }) => {
    if (!billing) return 'unavailable';
    // Read before the call, so that a slow `notOwned` cannot undo a purchase made in the meantime.
    const wasOwned = getState().device.proOwned;

    function applyStatus(status: ProStatus): BillingResult {
      if (status === 'owned') dispatch(deviceSettingsChanged({ proOwned: true }));
      if (status === 'owned' || !wasOwned || method === 'purchasePro') return status;
      dispatch(proRefunded());
      return 'refunded';
    }

    const request = billing[method]().then(applyStatus, () => 'unavailable' as const);
    return withTimeout(request, BILLING_TIMEOUT_MS).catch(() => 'timeout');
  };
