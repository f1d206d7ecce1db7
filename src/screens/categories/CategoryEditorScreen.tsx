import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryForm } from '../../components/categories/CategoryForm';
import { useCategoryForm } from '../../components/categories/useCategoryForm';
import { useDeleteCategory } from '../../components/categories/useDeleteCategory';
import { Button } from '../../components/common/Button';
import { DeleteButton } from '../../components/common/DeleteButton';
import { StackedScreen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { useRootDispatch } from '../../hooks/store';
import { useCategory } from '../../hooks/useCategory';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { categorySaved } from '../../store/slices/categoriesSlice';
import type { Category } from '../../types/category';
import type { ScreenProps } from '../../types/routes';

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>) {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const [category] = useState(useCategory(route.params.categoryId));
  const form = useCategoryForm(category);
  const leave = useLeaveGuard(form.isDirty);
  const { remove, mergeInto } = useDeleteCategory(category);

  function save() {
    if (form.isDirty) dispatch(categorySaved(form.edited));
    leave();
  }

  function merge(namesake: Category) {
    mergeInto(namesake);
    leave();
  }

  return (
    <StackedScreen
      title={t('categories.edit')}
      right={
        !category.isSystem && <DeleteButton onPress={async () => (await remove()) && leave()} />
      }
      footer={
        <Button label={t('common.save')} testID="category-save" onPress={form.submitTo(save)} />
      }
    >
      <Scroll form>
        <CategoryForm form={form} onJoin={merge} />
      </Scroll>
    </StackedScreen>
  );
}
