import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryForm } from './CategoryForm';
import { useCategoryForm } from './useCategoryForm';
import { leastLikeColor } from '../../constants/colorMath';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { selectCategories } from '../../store/selectors/categories';
import { categorySaved } from '../../store/slices/categoriesSlice';
import type { Category } from '../../types/category';
import { FormSheet } from '../forms/FormSheet';

/** Closes with the id of the new category, or of an existing one that the user takes instead. */
export function NewCategorySheet({ onClose }: { onClose(categoryId?: string): void }) {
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

  function save() {
    dispatch(categorySaved(form.edited));
    onClose(blank.id);
  }

  return (
    <FormSheet
      title={t('categories.new')}
      isDirty={form.isDirty}
      submitID="category-save"
      onSubmit={form.submitTo(save)}
      onClose={onClose}
    >
      <CategoryForm form={form} isNew onJoin={({ id }) => onClose(id)} />
    </FormSheet>
  );
}
