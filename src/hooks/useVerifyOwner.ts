import { useServices } from './useServices';
import { useTranslation } from '../i18n/useTranslation';
import { verifyOwner } from '../services/lock';

export function useVerifyOwner() {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  return () =>
    verifyOwner(authenticator, { message: t('lock.prompt'), cancelLabel: t('common.cancel') });
}
