import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { styled } from 'styled-components/native';

import { CategoryRow } from '../../components/categories/CategoryRow';
import { NewCategorySheet } from '../../components/categories/NewCategorySheet';
import { AddButton } from '../../components/common/AddButton';
import { IconButton } from '../../components/common/IconButton';
import { getRowPosition, type RowPosition } from '../../components/common/ListRow';
import { Note } from '../../components/common/Note';
import { usePresent } from '../../components/common/OverlayHost';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { Segmented } from '../../components/common/Segmented';
import { space } from '../../constants/tokens';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useSavedNotice } from '../../hooks/useSavedNotice';
import { useTranslation } from '../../i18n/useTranslation';
import { selectCategorySort, selectSortedCategories } from '../../store/selectors/categoryList';
import { deviceSettingsChanged } from '../../store/slices/deviceSlice';
import { type Category, CATEGORY_SORTS } from '../../types/category';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const present = usePresent();
  const showSavedNotice = useSavedNotice();
  const categories = useRootSelector(selectSortedCategories);

  async function createCategory() {
    const category = await present<Category>((close) => <NewCategorySheet onClose={close} />);
    const isNew = category && !categories.some(({ id }) => id === category.id);
    if (isNew) showSavedNotice(t('categories.saved', { name: category.name }));
  }

  return (
    <StackedScreen
      title={t('categories.title')}
      right={
        <AddButton label={t('categories.new')} testID="add-category" onPress={createCategory} />
      }
    >
      <List
        grouped
        data={categories}
        ListHeaderComponent={ListHeader}
        renderItem={({ item, index }) => (
          <ListedCategory category={item} position={getRowPosition(index, categories.length)} />
        )}
      />
    </StackedScreen>
  );
}

function ListHeader() {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const sort = useRootSelector(selectCategorySort);
  return (
    <Header>
      <Segmented
        label={t('categories.sort')}
        options={CATEGORY_SORTS.map((value) => ({ value, label: t(`categories.sorts.${value}`) }))}
        value={sort}
        onChange={(categorySort) => dispatch(deviceSettingsChanged({ categorySort }))}
      />
      <Note>{t('categories.totalsNote')}</Note>
    </Header>
  );
}

interface RowProps {
  category: Category;
  position: RowPosition;
}

const ListedCategory = memo(function ListedCategory({ category, position }: RowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { categoryId: category.id };
  return (
    <CategoryRow
      category={category}
      position={position}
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

const Header = styled.View`
  padding-bottom: ${space.sm}px;
  gap: ${space.md}px;
`;
