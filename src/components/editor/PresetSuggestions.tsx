import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { ItemFormProps } from './useItemForm';
import { INTERVAL_PRESETS } from '../../budget/interval';
import { toSearchKey } from '../../budget/names';
import { isSameSchedule } from '../../budget/schedule';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { type ItemPreset, selectPresets } from '../../store/selectors/presets';
import { Chip } from '../common/Chip';
import { Wrap } from '../common/layout';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Common items that match the typed name. A tap fills in the name and its usual interval. */
export function PresetSuggestions({ form }: ItemFormProps) {
  const { t } = useTranslation();
  const { kind, schedule } = form.choices;
  const name = useWatch({ control: form.control, name: 'name' });
  const [appliedName, setAppliedName] = useState('');
  const presets = useRootSelector(selectPresets);
  const query = toSearchKey(name);
  if (query.length < MIN_QUERY_LENGTH || name === appliedName) return null;

  const matches = presets.filter(
    (preset) => preset.kind === kind && toSearchKey(preset.name).includes(query),
  );

  function applyPreset(preset: ItemPreset) {
    setAppliedName(preset.name);
    form.setName(preset.name);
    const { anchorDate } = schedule;
    const isDefaultSchedule = isSameSchedule(schedule, { ...INTERVAL_PRESETS.monthly, anchorDate });
    if (isDefaultSchedule) {
      form.choose({ schedule: { ...preset.interval, anchorDate } });
    }
  }

  return (
    <Wrap>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((preset) => (
        <Chip
          key={preset.name}
          label={preset.name}
          aria-label={t('editor.suggestion', { name: preset.name })}
          icon="flash-outline"
          onPress={() => applyPreset(preset)}
        />
      ))}
    </Wrap>
  );
}
