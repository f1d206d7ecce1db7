import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { cleanName, sameName } from '../../budget/names';
import { parseHex } from '../../constants/colorMath';
import { MAX_CATEGORY_NAME_LENGTH } from '../../constants/limits';
import { useRootSelector } from '../../hooks/store';
import { selectCategories } from '../../store/selectors/categories';
import { type Category, CATEGORY_ICONS } from '../../types/category';
import { nameRule, textRule } from '../forms/rules';

export type CategoryValues = Pick<Category, 'name' | 'color' | 'icon'>;

export function useCategoryForm(category: Category) {
  const { t } = useTranslation();
  const others = useRootSelector(selectCategories).filter(({ id }) => id !== category.id);
  // A change of language can give two categories one name, which must not bar a recolour.
  const rivals = others.filter(({ name }) => !sameName(name, category.name));

  const { control, formState, handleSubmit, setValue } = useForm<CategoryValues>({
    defaultValues: { name: category.name, color: category.color, icon: category.icon },
    resolver: yupResolver(
      object({
        name: nameRule(
          t,
          MAX_CATEGORY_NAME_LENGTH,
          rivals.map(({ name }) => name),
        ),
        color: textRule((text) => (parseHex(text) ? undefined : t('colors.hexProblem'))),
        icon: string().defined().oneOf(CATEGORY_ICONS),
      }),
    ),
  });
  const [typedName, typedColor, icon] = useWatch({ control, name: ['name', 'color', 'icon'] });
  const name = cleanName(typedName);
  const nameKey = name === category.name ? category.nameKey : undefined;
  const edited: Category = {
    ...category,
    name,
    nameKey,
    icon,
    color: parseHex(typedColor) ?? category.color,
  };

  return {
    control,
    edited,
    isDirty: formState.isDirty,
    /** The category whose name the user has just tried to take. */
    namesake: formState.errors.name && rivals.find((rival) => sameName(rival.name, name)),
    setColor: (color: string) =>
      setValue('color', color, { shouldDirty: true, shouldValidate: true }),
    submitTo: (onValid: () => void) => () => handleSubmit(onValid)(),
  };
}
