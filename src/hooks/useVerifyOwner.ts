import { useTranslation } from 'react-i18next';

import { verifyOwner } from '../services/lock';
import { useServices } from './useServices';

export function useVerifyOwner() {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  return () =>
    verifyOwner(authenticator, { message: t('lock.prompt'), cancelLabel: t('common.cancel') });
}
