import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemFormProps } from './useItemForm';
import { searchKey } from '../../budget/names';
import { ITEM_PRESETS, type ItemPreset } from '../../constants/presets';
import { useFormat, useRootStore } from '../../hooks/store';
import { selectStarterCategory } from '../../store/selectors/categories';
import { Chip } from '../common/Chip';
import { Wrap } from '../common/layout';

const MOST_SUGGESTED = 3;

/** Common items that match the name being typed. One tap fills in name, category and interval. */
export function PresetSuggestions({ form: { values, set } }: ItemFormProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const store = useRootStore();
  const [settledName, setSettledName] = useState(values.name);
  const typed = searchKey(values.name);
  if (typed.length < 2 || values.name === settledName) return null;

  const matches = ITEM_PRESETS[language].filter(
    ({ kind, name }) => kind === values.kind && searchKey(name).includes(typed),
  );

  function take({ name, category, interval }: ItemPreset) {
    setSettledName(name);
    set({ name, interval, categoryId: selectStarterCategory(store.getState(), category).id });
  }

  return (
    <Wrap>
      {matches.slice(0, MOST_SUGGESTED).map((preset) => (
        <Chip
          key={preset.name}
          label={preset.name}
          aria-label={t('editor.suggestion', { name: preset.name })}
          icon="flash-outline"
          onPress={() => take(preset)}
        />
      ))}
    </Wrap>
  );
}
