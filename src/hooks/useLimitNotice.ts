import { useEffect } from 'react';

import { useRootDispatch, useRootSelector } from './store';
import { showNotice } from '../components/common/notices';
import { describeLimit } from '../i18n/limits';
import { useTranslation } from '../i18n/useTranslation';
import { exceededLimitAnnounced } from '../store/slices/sessionSlice';

/** Shows a notice when the store has discarded a change because of a limit. */
export function useLimitNotice(): void {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const exceededLimit = useRootSelector((state) => state.session.exceededLimit);

  useEffect(() => {
    if (!exceededLimit) return;
    showNotice(`${t('limits.notSaved')} ${describeLimit(t, exceededLimit)}`);
    dispatch(exceededLimitAnnounced());
  }, [dispatch, t, exceededLimit]);
}
