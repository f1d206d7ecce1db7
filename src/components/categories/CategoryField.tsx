import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { colouredOption } from './colouredOption';
import { NewCategorySheet } from './NewCategorySheet';
import { useRootSelector } from '../../hooks/store';
import { useCategory } from '../../hooks/useCategory';
import { useTranslation } from '../../i18n/useTranslation';
import { selectCategories } from '../../store/selectors/categories';
import type { Category } from '../../types/category';
import { Button } from '../common/Button';
import { PickerField } from '../common/Field';
import { Disc } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Fill, Row } from '../common/layout';
import { OptionRow } from '../common/OptionRow';
import { usePresent } from '../common/OverlayHost';
import { Sheet } from '../common/Sheet';

interface Props {
  value: string;
  onChange(categoryId: string): void;
}

/** Picks a category. Editing or creating one from here leaves the form underneath as it is. */
export function CategoryField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const present = usePresent();
  const categories = useRootSelector(selectCategories);
  const selected = useCategory(value);

  async function create() {
    const category = await present<Category>((close) => <NewCategorySheet onClose={close} />);
    if (category) onChange(category.id);
  }

  async function pick() {
    const next = await present<() => void>((close) => (
      <Sheet
        title={t('categories.one')}
        footer={
          <Button
            kind="secondary"
            icon="add"
            label={t('categories.new')}
            testID="category-new"
            onPress={() => close(create)}
          />
        }
        onClose={close}
      >
        <View>
          {categories.map((category) => (
            <Row key={category.id}>
              <Fill>
                <OptionRow
                  {...colouredOption(category)}
                  isOn={category.id === selected.id}
                  onPress={() => close(() => onChange(category.id))}
                />
              </Fill>
              <IconButton
                icon="create-outline"
                label={t('common.editNamed', { name: category.name })}
                tone="secondary"
                onPress={() =>
                  close(() =>
                    navigation.dispatch(
                      StackActions.push('CategoryEditor', { categoryId: category.id }),
                    ),
                  )
                }
              />
            </Row>
          ))}
        </View>
      </Sheet>
    ));
    next?.();
  }

  return (
    <PickerField
      label={t('categories.one')}
      value={selected.name}
      leading={<Disc color={selected.color} icon={selected.icon} size={28} />}
      testID="item-category"
      onPress={pick}
    />
  );
}
