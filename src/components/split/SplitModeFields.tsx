import { useState } from 'react';

import { getSplitRule } from '../../budget/split';
import { useRootDispatch, useRootSelector, useThisMonth } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectFirstPerson } from '../../store/selectors/household';
import { selectSplitSettings } from '../../store/selectors/split';
import { splitRuleChanged } from '../../store/slices/splitSlice';
import { SPLIT_MODES, type SplitRule } from '../../types/split';
import { ChipChoice } from '../common/Chip';
import { Field } from '../common/Field';
import { TextField } from '../common/TextField';
import { parseWholeNumber } from '../forms/rules';

const PERCENT_RANGE = { min: 0, max: 100 };

const parsePercent = (text: string) =>
  parseWholeNumber(text.replace(/%\s*$/, ''), PERCENT_RANGE.min, PERCENT_RANGE.max);

/** How shared costs are split. A change applies from this month. */
export function SplitModeFields() {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const month = useThisMonth();
  const currentRule = getSplitRule(useRootSelector(selectSplitSettings), month);
  const changeRule = (rule: Partial<SplitRule>) => dispatch(splitRuleChanged({ rule, month }));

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
          value={currentRule.mode}
          onChange={(mode) => changeRule({ mode })}
        />
      </Field>
      {currentRule.mode === 'custom' && (
        <PercentField
          percent={currentRule.customPercentPerson1}
          onChange={(customPercentPerson1) => changeRule({ customPercentPerson1 })}
        />
      )}
    </>
  );
}

interface PercentFieldProps {
  percent: number;
  onChange(percent: number): void;
}

/** Invalid text restores the value that the field had on focus, so 150 never leaves 15 behind. */
function PercentField({ percent, onChange }: PercentFieldProps) {
  const { t } = useTranslation();
  const { name } = useRootSelector(selectFirstPerson);
  const [draft, setDraft] = useState<string>();
  const [percentOnFocus, setPercentOnFocus] = useState(percent);
  const isValid = draft === undefined || parsePercent(draft) !== undefined;

  function changeText(text: string) {
    setDraft(text);
    onChange(parsePercent(text) ?? percentOnFocus);
  }

  return (
    <TextField
      label={t('split.percentOf', { name })}
      value={draft ?? String(percent)}
      error={isValid ? undefined : t('forms.wholeNumber', PERCENT_RANGE)}
      inputMode="numeric"
      selectTextOnFocus
      testID="split-percent"
      onFocus={() => setPercentOnFocus(percent)}
      onChangeText={changeText}
      onBlur={() => isValid && setDraft(undefined)}
    />
  );
}
