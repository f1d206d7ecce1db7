import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootDispatch } from '../../hooks/store';
import { askStore } from '../../store/thunks/pro';
import { showNotice } from '../common/notices';

type Request = 'purchasePro' | 'restore';

/** Buys or restores Pro, and says what the store answered. */
export function useStoreRequest(onOwned?: () => void) {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const [pending, setPending] = useState<Request>();

  async function send(request: Request) {
    setPending(request);
    const answer = await dispatch(askStore(request));
    setPending(undefined);
    showNotice(
      t(
        request === 'purchasePro' && answer === 'notOwned'
          ? 'pro.notBought'
          : `pro.answer.${answer}`,
      ),
    );
    if (answer === 'owned') onOwned?.();
  }

  return { pending, send };
}
