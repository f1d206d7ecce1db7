import type { TFunction } from 'i18next';
import { boolean, object, type ObjectSchema, string } from 'yup';

import { type ItemContext, type ItemValues, toEdit } from './itemValues';
import { firstDayOf, monthOf } from '../../budget/calendar';
import { INTERVAL_NAMES } from '../../budget/interval';
import { hasPast } from '../../budget/itemEdit';
import { firstMonthOf, termsIn } from '../../budget/terms';
import {
  MAX_INTERVAL_COUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_REMINDER_DAYS,
} from '../../constants/limits';
import { BOOKING_MODES, INTERVAL_UNITS, ITEM_KINDS } from '../../types/item';
import { amountRule, nameRule, wholeNumberRule } from '../forms/rules';

/** An item that is already running can end before the date from which its schedule now counts. */
function earliestEnd({ startDate }: ItemValues, { item, today }: ItemContext) {
  const thisMonth = monthOf(today);
  const isRunning = hasPast(item, thisMonth) && startDate === termsIn(item, thisMonth).startDate;
  return isRunning ? firstDayOf(firstMonthOf(item)) : startDate;
}

/** The rules for these values. A field that they hide has none. */
export function itemRules(
  t: TFunction,
  values: ItemValues,
  context: ItemContext,
): ObjectSchema<ItemValues> {
  const anyText = string().defined();
  const { remind } = toEdit(values, context).whole;
  return object({
    kind: anyText.oneOf(ITEM_KINDS),
    name: nameRule(t, MAX_ITEM_NAME_LENGTH),
    amount: amountRule(context.format),
    startDate: anyText,
    interval: anyText.oneOf(INTERVAL_NAMES),
    customCount: values.interval === 'custom' ? wholeNumberRule(t, 1, MAX_INTERVAL_COUNT) : anyText,
    customUnit: anyText.oneOf(INTERVAL_UNITS),
    yearlyMode: anyText.oneOf(BOOKING_MODES),
    spreadsEarly: boolean().defined(),
    categoryId: anyText,
    personId: anyText,
    shared: boolean().defined(),
    endDate: anyText
      .nullable()
      .test('end', t('editor.endsTooEarly'), (day) => !day || day >= earliestEnd(values, context)),
    remind: boolean().defined().nullable(),
    remindDays: remind ? wholeNumberRule(t, 0, MAX_REMINDER_DAYS) : anyText,
  });
}
