import { useEffect, useEffectEvent } from 'react';

import { useRootDispatch } from './store';
import { showNotice } from '../components/common/notices';
import { useTranslation } from '../i18n/useTranslation';
import { callBilling } from '../store/thunks/pro';

export function useProStatusCheck(resumeCount: number): void {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const checkProStatus = useEffectEvent(async () => {
    if ((await dispatch(callBilling('getProStatus'))) === 'refunded')
      showNotice(t('pro.answer.refunded'));
  });
  useEffect(() => void checkProStatus(), [resumeCount]);
}
