import { useBillingRequest } from './useBillingRequest';
import { useRequirePro } from './useRequirePro';
import { useRootSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { selectProOwned } from '../../store/selectors/household';
import { ListRow } from '../common/ListRow';
import { MenuRow } from '../common/MenuRow';

export function ProRows() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const proOwned = useRootSelector(selectProOwned);
  const requirePro = useRequirePro();
  const { pendingMethod, sendRequest } = useBillingRequest();

  if (proOwned)
    return (
      <ListRow
        position="first"
        icon="star"
        title={t('pro.title')}
        detail={t('pro.answer.owned')}
        testID="more-pro"
      />
    );
  return (
    <>
      <MenuRow
        position="first"
        icon="star"
        title={t('pro.title')}
        detail={t('pro.oneTime')}
        testID="more-pro"
        onPress={requirePro}
      />
      {billing && (
        <MenuRow
          position="middle"
          icon="refresh"
          title={t('pro.restore')}
          detail={t(pendingMethod ? 'pro.asking' : 'pro.restoreDetail')}
          disabled={!!pendingMethod}
          testID="more-restore"
          onPress={() => sendRequest('restore')}
        />
      )}
    </>
  );
}
