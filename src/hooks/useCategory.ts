import { selectCategory } from '../store/selectors/categories';
import { useRootSelector } from './store';

export const useCategory = (categoryId: string) =>
  useRootSelector((state) => selectCategory(state, categoryId));
