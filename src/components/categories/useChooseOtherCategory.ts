import { colouredOption } from './colouredOption';
import { useRootSelector } from '../../hooks/store';
import { selectCategories } from '../../store/selectors/categories';
import { useOptionPicker } from '../common/useOptionPicker';

/** Asks where a category's items should move to. */
export function useChooseOtherCategory(categoryId: string) {
  const pickOption = useOptionPicker();
  const others = useRootSelector(selectCategories).filter(({ id }) => id !== categoryId);
  return async (title: string) => {
    const chosenId = await pickOption(title, others.map(colouredOption));
    return others.find(({ id }) => id === chosenId);
  };
}
