import { selectCategoriesByTopic, selectUncategorised } from './categories';
import { createSelector } from './createSelector';
import { selectLanguage } from './household';
import { selectItemSummaries } from './items';
import { INTERVAL_PRESETS } from '../../budget/interval';
import { toSearchKey } from '../../budget/names';
import {
  PRESET_KEYS,
  PRESET_REGIONS,
  type PresetDefinition,
  PRESETS,
} from '../../constants/presets';
import { translatorFor } from '../../i18n';
import type { ItemKind } from '../../types/item';
import type { Interval } from '../../types/schedule';
import type { RootState } from '../rootReducer';

export interface ItemPreset {
  kind: ItemKind;
  name: string;
  categoryId: string;
  interval: Interval;
}

const selectPresetRegion = ({ locale }: RootState) =>
  PRESET_REGIONS.find((code) => code === locale.regionCode) ?? 'other';

/** The common items of the device's region, in the app's language. */
export const selectPresets = createSelector(
  [selectPresetRegion, selectLanguage, selectCategoriesByTopic, selectUncategorised],
  (region, language, categoriesByTopic, uncategorised) =>
    PRESET_KEYS.flatMap((key): ItemPreset | [] => {
      const { category, kind, interval, regions }: PresetDefinition = PRESETS[key];
      if (regions && !regions.includes(region)) return [];
      return {
        kind: kind ?? 'expense',
        name: translatorFor(language)(`presets.${key}`),
        categoryId: (categoriesByTopic.get(category) ?? uncategorised).id,
        interval: INTERVAL_PRESETS[interval ?? 'monthly'],
      };
    }),
);

/** The presets whose names no stored item has. */
export const selectUnusedPresets = createSelector(
  [selectPresets, selectItemSummaries],
  (presets, summaries) => {
    const usedKeys = new Set(summaries.map(({ nameKey }) => nameKey));
    return presets.filter(({ name }) => !usedKeys.has(toSearchKey(name)));
  },
);
