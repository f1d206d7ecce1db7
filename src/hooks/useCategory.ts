import { useRootSelector } from './store';
import { selectCategory } from '../store/selectors/categories';

export const useCategory = (categoryId: string) =>
  useRootSelector((state) => selectCategory(state, categoryId));
