import type { TFunction } from 'i18next';
import { boolean, object, type ObjectSchema, string } from 'yup';

import { type ItemContext, type ItemValues, toItem } from './itemValues';
import { INTERVAL_NAMES } from '../../budget/interval';
import {
  MAX_INTERVAL_COUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_REMINDER_DAYS,
} from '../../constants/limits';
import { BOOKING_MODES, ITEM_KINDS } from '../../types/item';
import { INTERVAL_UNITS } from '../../types/schedule';
import { amountRule, nameRule, wholeNumberRule } from '../forms/rules';

/** The rules for these values. A field that they hide has none. */
export function itemRules(
  t: TFunction,
  values: ItemValues,
  context: ItemContext,
): ObjectSchema<ItemValues> {
  const anyText = string().defined();
  const { remind, startDate } = toItem(values, context);
  return object({
    kind: anyText.oneOf(ITEM_KINDS),
    name: nameRule(t, MAX_ITEM_NAME_LENGTH),
    amount: amountRule(context.format),
    startDate: anyText,
    interval: anyText.oneOf(INTERVAL_NAMES),
    customCount: values.interval === 'custom' ? wholeNumberRule(t, 1, MAX_INTERVAL_COUNT) : anyText,
    customUnit: anyText.oneOf(INTERVAL_UNITS),
    yearlyMode: anyText.oneOf(BOOKING_MODES),
    categoryId: anyText,
    personId: anyText,
    shared: boolean().defined(),
    endDate: anyText
      .nullable()
      .test('end', t('editor.endsTooEarly'), (day) => !day || day >= startDate),
    remind: boolean().defined().nullable(),
    remindDays: remind ? wholeNumberRule(t, 0, MAX_REMINDER_DAYS) : anyText,
  });
}
