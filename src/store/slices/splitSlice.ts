import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { changeSplitRule } from '../../budget/split';
import { DEFAULT_SPLIT } from '../../constants/defaults';
import type { Month } from '../../types/calendar';
import type { SplitRule } from '../../types/split';

export const splitSlice = createSlice({
  name: 'split',
  initialState: DEFAULT_SPLIT,
  reducers: {
    /** `rule` applies from `month` on. */
    splitRuleChanged: (
      settings,
      { payload }: PayloadAction<{ rule: Partial<SplitRule>; month: Month }>,
    ) => changeSplitRule(settings, payload.month, payload.rule),
  },
});

export const { splitRuleChanged } = splitSlice.actions;
