import { useTranslation } from 'react-i18next';

import { colouredOption } from './colouredOption';
import { useRootSelector } from '../../hooks/store';
import { selectCategories } from '../../store/selectors/categories';
import { useChoose } from '../common/useChoose';

/** Asks where a category's items should move to. */
export function useChooseOtherCategory(categoryId: string) {
  const { t } = useTranslation();
  const choose = useChoose();
  const others = useRootSelector(selectCategories).filter(({ id }) => id !== categoryId);
  return async () => {
    const chosenId = await choose(t('categories.moveTo'), others.map(colouredOption));
    return others.find(({ id }) => id === chosenId);
  };
}
