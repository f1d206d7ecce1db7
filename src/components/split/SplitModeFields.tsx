import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { selectFirstPerson } from '../../store/selectors/household';
import { selectSplitSettings } from '../../store/selectors/split';
import { splitChanged } from '../../store/slices/splitSlice';
import { SPLIT_MODES } from '../../types/split';
import { ChipChoice } from '../common/Chip';
import { Field } from '../common/Field';
import { TextField } from '../common/TextField';
import { parseWholeNumber } from '../forms/rules';

const PERCENT = { min: 0, max: 100 };
const readPercent = (text: string) =>
  parseWholeNumber(text.replace(/%\s*$/, ''), PERCENT.min, PERCENT.max);

/** How shared costs are split. A change applies at once. */
export function SplitModeFields() {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const { name } = useRootSelector(selectFirstPerson);
  const settings = useRootSelector(selectSplitSettings);
  const [typed, setTyped] = useState(String(settings.customPercentPerson1));

  function type(text: string) {
    setTyped(text);
    const customPercentPerson1 = readPercent(text);
    if (customPercentPerson1 !== undefined) dispatch(splitChanged({ customPercentPerson1 }));
  }

  return (
    <>
      <Field label={t('split.mode')}>
        <ChipChoice
          label={t('split.mode')}
          options={SPLIT_MODES.map((value) => ({
            value,
            label: t(`split.modes.${value}`),
            testID: `split-${value}`,
          }))}
          value={settings.mode}
          onChange={(mode) => dispatch(splitChanged({ mode }))}
        />
      </Field>
      {settings.mode === 'custom' && (
        <TextField
          label={t('split.percentOf', { name })}
          value={typed}
          error={readPercent(typed) === undefined ? t('forms.wholeNumber', PERCENT) : undefined}
          inputMode="numeric"
          selectTextOnFocus
          testID="split-percent"
          onChangeText={type}
        />
      )}
    </>
  );
}
