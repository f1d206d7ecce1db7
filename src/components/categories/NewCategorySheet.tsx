import { useState } from 'react';

import { CategoryForm } from './CategoryForm';
import { useCategoryForm } from './useCategoryForm';
import { leastLikeColor } from '../../constants/colorMath';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { selectCategories } from '../../store/selectors/categories';
import { categorySaved } from '../../store/slices/categoriesSlice';
import type { Category } from '../../types/category';
import { FormSheet } from '../forms/FormSheet';

/** Closes with the new category, or with an existing one that the user takes instead. */
export function NewCategorySheet({ onClose }: { onClose(category?: Category): void }) {
  const { t } = useTranslation();
  const { newId } = useServices();
  const dispatch = useRootDispatch();
  const categories = useRootSelector(selectCategories);
  const [blank] = useState((): Category => ({
    id: newId(),
    name: '',
    color: leastLikeColor(categories.map(({ color }) => color)),
    icon: 'pricetag',
    isSystem: false,
  }));
  const form = useCategoryForm(blank);

  function saveCategory(category: Category) {
    dispatch(categorySaved(category));
    onClose(category);
  }

  return (
    <FormSheet
      title={t('categories.new')}
      isDirty={form.isDirty}
      submitID="category-save"
      onSubmit={form.submitTo(saveCategory)}
      onClose={onClose}
    >
      <CategoryForm form={form} isNew takenNameLabel="useExisting" onTakenNamePress={onClose} />
    </FormSheet>
  );
}
