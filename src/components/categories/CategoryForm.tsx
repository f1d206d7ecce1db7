import { useController, useWatch } from 'react-hook-form';

import { CategoryColorFields } from './CategoryColorFields';
import { CategoryRow } from './CategoryRow';
import { IconChoice } from './IconChoice';
import type { CategoryFormApi } from './useCategoryForm';
import { useTranslation } from '../../i18n/useTranslation';
import type { Category } from '../../types/category';
import { LinkButton } from '../common/Button';
import { Column } from '../common/layout';
import { TextField } from '../common/TextField';

interface Props {
  form: CategoryFormApi;
  isNew?: boolean;
  /** The text of the button that is offered if another category has the typed name. */
  takenNameLabel: 'useExisting' | 'mergeWith' | 'moveItemsTo';
  onTakenNamePress(existing: Category): void;
}

export function CategoryForm(props: Props) {
  const { form } = props;
  return (
    <>
      <CategoryPreview form={form} />
      <CategoryNameField {...props} />
      <CategoryColorFields control={form.control} />
      <IconChoice control={form.control} />
    </>
  );
}

function CategoryPreview({ form: { control, applyValues } }: Pick<Props, 'form'>) {
  const { t } = useTranslation();
  const [name, color, icon] = useWatch({ control, name: ['name', 'color', 'icon'] });
  const category = applyValues({ name: name.trim() || t('categories.one'), color, icon });
  return <CategoryRow category={category} testID="category-preview" />;
}

function CategoryNameField({ form, isNew, takenNameLabel, onTakenNamePress }: Props) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'name' });
  const existing = error && form.findCategoryByName(value);

  function changeName(name: string) {
    if (isNew) form.suggestIcon(name);
    onChange(name);
  }

  return (
    <Column>
      <TextField
        ref={ref}
        label={t('forms.name')}
        value={value}
        error={error?.message}
        autoFocus={isNew}
        testID="category-name"
        onChangeText={changeName}
      />
      {existing && (
        <LinkButton
          icon="git-merge-outline"
          label={t(`categories.${takenNameLabel}`, { name: existing.name })}
          onPress={() => onTakenNamePress(existing)}
        />
      )}
    </Column>
  );
}
