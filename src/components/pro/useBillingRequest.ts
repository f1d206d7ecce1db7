import { useState } from 'react';

import { useRootDispatch } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { callBilling } from '../../store/thunks/pro';
import { showNotice } from '../common/notices';

type BillingMethod = 'purchasePro' | 'restore';

/** Buys or restores Pro, and shows the result as a notice. */
export function useBillingRequest() {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const [pendingMethod, setPendingMethod] = useState<BillingMethod>();

  async function sendRequest(method: BillingMethod) {
    setPendingMethod(method);
    const result = await dispatch(callBilling(method));
    setPendingMethod(undefined);
    const isCancelled = method === 'purchasePro' && result === 'notOwned';
    showNotice(t(isCancelled ? 'pro.notBought' : `pro.answer.${result}`));
  }

  return { pendingMethod, sendRequest };
}
