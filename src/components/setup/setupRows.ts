// The values of Quick setup's rows, their rules, and the items that they describe.
import type { TFunction } from 'i18next';
import { array, lazy, mixed, object, string } from 'yup';

import { getFirstDay, getMonth } from '../../budget/calendar';
import { INTERVAL_PRESETS } from '../../budget/interval';
import { LAST_DAY_OF_MONTH, markUndated } from '../../budget/scheduleChoices';
import { completeSchedule, getApplicableParts } from '../../budget/undatedSchedule';
import { MAX_ITEM_NAME_LENGTH } from '../../constants/limits';
import type { Format } from '../../i18n/format';
import type { ItemPreset } from '../../store/selectors/presets';
import type { ItemInput } from '../../store/thunks/setup';
import type { Day } from '../../types/calendar';
import type { ItemKind } from '../../types/item';
import type { Schedule } from '../../types/schedule';
import { amountRule, nameRule, parseWholeNumber, textRule } from '../forms/rules';

export interface RowValues {
  kind: ItemKind;
  /** Undefined for a row that the user names. */
  presetCategoryId?: string;
  name: string;
  amount: string;
  /** The schedule without the parts below. Each of those is empty until it is given. */
  template: Schedule;
  day: string;
  month: string;
  date: string;
}

export interface SetupValues {
  rows: RowValues[];
  addsReminders: boolean;
}

export function createRow(kind: ItemKind, today: Day, preset?: ItemPreset): RowValues {
  const interval = preset?.interval ?? INTERVAL_PRESETS.monthly;
  return {
    kind,
    presetCategoryId: preset?.categoryId,
    name: preset?.name ?? '',
    amount: '',
    template: markUndated({ ...interval, anchorDate: getFirstDay(getMonth(today)) }),
    day: '',
    month: '',
    date: '',
  };
}

/** A row that is not filled is neither validated nor saved. */
export const isFilled = ({ presetCategoryId, name, amount }: RowValues): boolean =>
  amount.trim() !== '' || (!presetCategoryId && name.trim() !== '');

/** Accepts an ordinal too, such as "15." or "1st". */
export const parseDay = (text: string): number | undefined =>
  parseWholeNumber(text.trim().replace(/(\.|st|nd|rd|th)$/i, ''), 1, LAST_DAY_OF_MONTH);

export function createSetupSchema(t: TFunction, format: Format) {
  const name = nameRule(t, MAX_ITEM_NAME_LENGTH);
  const amount = amountRule(format);
  const day = textRule((text) =>
    text.trim() && !parseDay(text) ? t('setup.invalidDay') : undefined,
  );
  const month = string().required(t('setup.needsMonth'));
  const date = string().required(t('setup.needsDate'));

  const row = lazy((values: RowValues) => {
    if (!isFilled(values)) return mixed();
    const applicable = getApplicableParts(values.template);
    return object({
      name,
      amount,
      ...(applicable.day && { day }),
      ...(applicable.month && { month }),
      ...(applicable.date && { date }),
    });
  });
  return object({ rows: array(row) });
}

/** A cost without a day is due on the 1st, as its field shows. An income stays undated. */
export function buildItemInput(row: RowValues, format: Format, today: Day): ItemInput {
  const { kind, name, template } = row;
  const day = parseDay(row.day);
  const parts = { day, month: row.month || undefined, date: row.date || undefined };
  const schedule = completeSchedule(template, parts, today);
  const isUndated = kind === 'income' && !day && getApplicableParts(template).day;
  return {
    kind,
    name,
    categoryId: row.presetCategoryId,
    amountCents: format.centsOf(row.amount),
    schedule: isUndated ? { ...schedule, isUndated } : schedule,
  };
}
