import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryRow } from './CategoryRow';
import { IconChoice } from './IconChoice';
import type { useCategoryForm } from './useCategoryForm';
import type { Category } from '../../types/category';
import { ColorMixer } from '../colors/ColorMixer';
import { PaletteChoice } from '../colors/PaletteChoice';
import { LinkButton } from '../common/Button';
import { Disc } from '../common/Icon';
import { Column, Panel } from '../common/layout';
import { FormText } from '../forms/FormFields';

interface Props {
  form: ReturnType<typeof useCategoryForm>;
  isNew?: boolean;
  /** The user takes up the offer to join the category that already has the typed name. */
  onJoin(namesake: Category): void;
}

export function CategoryForm({
  form: { control, edited, namesake, setColor },
  isNew,
  onJoin,
}: Props) {
  const { t } = useTranslation();
  const [isMixing, setMixing] = useState(false);

  return (
    <>
      <Panel>
        <CategoryRow
          category={{ ...edited, name: edited.name || t('categories.one') }}
          testID="category-preview"
        />
      </Panel>
      <Column>
        <FormText control={control} name="name" label={t('forms.name')} testID="category-name" />
        {namesake && (
          <LinkButton
            icon="git-merge-outline"
            label={t(isNew ? 'categories.useExisting' : 'categories.mergeWith', {
              name: namesake.name,
            })}
            onPress={() => onJoin(namesake)}
          />
        )}
      </Column>
      <Column>
        <PaletteChoice value={edited.color} onChange={setColor} />
        {!isMixing && (
          <LinkButton
            icon="color-palette-outline"
            label={t('colors.any')}
            testID="any-colour"
            onPress={() => setMixing(true)}
          />
        )}
      </Column>
      {isMixing && (
        <Column>
          <ColorMixer value={edited.color} onChange={setColor} />
          <FormText
            control={control}
            name="color"
            label={t('colors.hex')}
            leading={<Disc color={edited.color} size={20} />}
            autoCapitalize="characters"
            autoCorrect={false}
            testID="category-hex"
          />
        </Column>
      )}
      <IconChoice control={control} />
    </>
  );
}
