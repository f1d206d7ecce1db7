import { useTranslation } from 'react-i18next';

import { useRequirePro } from './useRequirePro';
import { useStoreRequest } from './useStoreRequest';
import { useRootSelector } from '../../hooks/store';
import { selectProOwned } from '../../store/selectors/household';
import { CardRow, MenuRow } from '../common/CardRow';

export function ProRows() {
  const { t } = useTranslation();
  const proOwned = useRootSelector(selectProOwned);
  const requirePro = useRequirePro();
  const { pending, send } = useStoreRequest();

  if (proOwned)
    return (
      <CardRow
        icon="star"
        title={t('pro.title')}
        detail={t('pro.answer.owned')}
        testID="more-pro"
      />
    );
  return (
    <>
      <MenuRow
        icon="star"
        title={t('pro.title')}
        detail={t('pro.oneTime')}
        testID="more-pro"
        onPress={requirePro}
      />
      <MenuRow
        icon="refresh"
        title={t('pro.restore')}
        detail={t(pending ? 'pro.asking' : 'pro.restoreDetail')}
        disabled={!!pending}
        testID="more-restore"
        onPress={() => send('restore')}
      />
    </>
  );
}
