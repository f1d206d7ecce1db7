import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { verifyOwner } from '../services/lock';

export function useVerifyOwner() {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  return () =>
    verifyOwner(authenticator, { message: t('lock.prompt'), cancelLabel: t('common.cancel') });
}
