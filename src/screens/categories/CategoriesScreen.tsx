import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryRow } from '../../components/categories/CategoryRow';
import { NewCategorySheet } from '../../components/categories/NewCategorySheet';
import { AddButton } from '../../components/common/AddButton';
import { IconButton } from '../../components/common/IconButton';
import { usePresent } from '../../components/common/OverlayHost';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { useRootSelector } from '../../hooks/store';
import { selectCategories } from '../../store/selectors/categories';
import type { Category } from '../../types/category';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const present = usePresent();
  const categories = useRootSelector(selectCategories);
  return (
    <StackedScreen
      title={t('categories.title')}
      right={
        <AddButton
          label={t('categories.new')}
          testID="add-category"
          onPress={() => present<Category>((close) => <NewCategorySheet onClose={close} />)}
        />
      }
    >
      <List data={categories} renderItem={({ item }) => <ListedCategory category={item} />} />
    </StackedScreen>
  );
}

const ListedCategory = memo(function ListedCategory({ category }: { category: Category }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { categoryId: category.id };
  return (
    <CategoryRow
      category={category}
      testID="category-row"
      accessory={
        <IconButton
          icon="list"
          label={t('categories.itemsOf', { name: category.name })}
          testID="category-items"
          onPress={() => navigation.navigate('CategoryItems', params)}
        />
      }
      onPress={() => navigation.navigate('CategoryEditor', params)}
    />
  );
});
