import { useState } from 'react';

import { CategoryForm } from '../../components/categories/CategoryForm';
import { useCategoryForm } from '../../components/categories/useCategoryForm';
import { useDeleteCategory } from '../../components/categories/useDeleteCategory';
import { Button } from '../../components/common/Button';
import { DeleteButton } from '../../components/common/DeleteButton';
import { ListRow } from '../../components/common/ListRow';
import { StackedScreen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { useCategory } from '../../hooks/useCategory';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUndoable } from '../../hooks/useUndoable';
import { useTranslation } from '../../i18n/useTranslation';
import { categorySaved } from '../../store/slices/categoriesSlice';
import type { ScreenProps } from '../../types/routes';

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>) {
  const { t } = useTranslation();
  const undoable = useUndoable();
  const [category] = useState(useCategory(route.params.categoryId));
  const form = useCategoryForm(category);
  const leave = useLeaveGuard(form.isDirty);
  const { mergeCategory, startMerge, startDeletion } = useDeleteCategory(category, leave);

  const saveCategory = form.submitTo((edited) => {
    if (form.isDirty())
      undoable(categorySaved(edited), t('categories.saved', { name: edited.name }));
    leave();
  });

  return (
    <StackedScreen
      title={t('categories.edit')}
      right={!category.isSystem && <DeleteButton onPress={startDeletion} />}
      footer={<Button label={t('common.save')} testID="category-save" onPress={saveCategory} />}
    >
      <Scroll form>
        <CategoryForm
          form={form}
          takenNameLabel={category.isSystem ? 'moveItemsTo' : 'mergeWith'}
          onTakenNamePress={mergeCategory}
        />
        {!category.isSystem && (
          <ListRow
            plainIcon="git-merge-outline"
            title={t('categories.merge')}
            detail={t('categories.mergeDetail')}
            hasChevron
            testID="category-merge"
            onPress={startMerge}
          />
        )}
      </Scroll>
    </StackedScreen>
  );
}
