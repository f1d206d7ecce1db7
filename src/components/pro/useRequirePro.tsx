import { UnlockOffer } from './UnlockOffer';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectProOwned } from '../../store/selectors/household';
import { usePresent } from '../common/OverlayHost';
import { Sheet } from '../common/Sheet';

/** Resolves to whether Pro is owned, after offering it if it was not. */
export function useRequirePro() {
  const { t } = useTranslation();
  const present = usePresent();
  const proOwned = useRootSelector(selectProOwned);
  const offer = () =>
    present<true>((close) => (
      <Sheet title={t('pro.title')} onClose={close}>
        <UnlockOffer onOwned={() => close(true)} />
      </Sheet>
    ));
  return async () => proOwned || !!(await offer());
}
