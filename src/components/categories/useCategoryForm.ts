import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { findCategoryTopic } from '../../budget/categoryTopics';
import { cleanName, isSameName } from '../../budget/names';
import { parseHex } from '../../constants/colorMath';
import { MAX_CATEGORY_NAME_LENGTH } from '../../constants/limits';
import { getTopicIcon } from '../../constants/starterCategories';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectCategories } from '../../store/selectors/categories';
import { type Category, CATEGORY_ICONS } from '../../types/category';
import { hasChangedValues } from '../forms/hasChangedValues';
import { nameRule, textRule } from '../forms/rules';

export type CategoryValues = Pick<Category, 'name' | 'color' | 'icon'>;
export type CategoryFormApi = ReturnType<typeof useCategoryForm>;

/** Watches no field, so that a keystroke renders only the parts that watch it themselves. */
export function useCategoryForm(category: Category) {
  const { t } = useTranslation();
  // An imported file can hold two categories with one name, which must not block a recolour.
  const otherCategories = useRootSelector(selectCategories).filter(
    ({ id, name }) => id !== category.id && !isSameName(name, category.name),
  );
  const takenNames = otherCategories.map(({ name }) => name);

  const form = useForm<CategoryValues>({
    defaultValues: { name: category.name, color: category.color, icon: category.icon },
    resolver: yupResolver(
      object({
        name: nameRule(t, MAX_CATEGORY_NAME_LENGTH, takenNames),
        color: textRule((text) => (parseHex(text) ? undefined : t('colors.hexProblem'))),
        icon: string().defined().oneOf(CATEGORY_ICONS),
      }),
    ),
  });
  const { control, getFieldState, handleSubmit, setValue } = form;

  function applyValues(values: CategoryValues): Category {
    const name = cleanName(values.name);
    const nameKey = name === category.name ? category.nameKey : undefined;
    const color = parseHex(values.color) ?? category.color;
    return { ...category, name, nameKey, color, icon: values.icon };
  }

  return {
    control,
    isDirty: () => hasChangedValues(form),
    applyValues,
    findCategoryByName: (typedName: string) =>
      otherCategories.find(({ name }) => isSameName(name, typedName)),
    /** Sets the icon that suits `typedName`, unless the user has chosen one. */
    suggestIcon(typedName: string) {
      if (getFieldState('icon').isTouched) return;
      const topic = findCategoryTopic(typedName, 'expense');
      setValue('icon', topic ? getTopicIcon(topic) : category.icon);
    },
    submitTo: (onValid: (edited: Category) => void) => () =>
      handleSubmit((values) => onValid(applyValues(values)))(),
  };
}
