import { useTranslation } from 'react-i18next';

import { colouredOption } from './colouredOption';
import { useRootSelector } from '../../hooks/store';
import { selectCategories } from '../../store/selectors/categories';
import { useOptionPicker } from '../common/useOptionPicker';

/** Asks where a category's items should move to. */
export function useChooseOtherCategory(categoryId: string) {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const others = useRootSelector(selectCategories).filter(({ id }) => id !== categoryId);
  return async () => {
    const chosenId = await pickOption(t('categories.moveTo'), others.map(colouredOption));
    return others.find(({ id }) => id === chosenId);
  };
}
