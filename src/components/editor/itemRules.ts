import type { TFunction } from 'i18next';
import { object, type ObjectSchema, string } from 'yup';

import { buildWholeItem, type FormState, hasPlanFields, isReminderOn } from './buildItem';
import type { ItemTexts } from './itemValues';
import { listStartPayments } from '../../budget/edits/scopes';
import { getFirstOccurrence } from '../../budget/terms';
import { MAX_ITEM_NAME_LENGTH, MAX_PAYMENT_COUNT, MAX_REMINDER_DAYS } from '../../constants/limits';
import { amountRule, nameRule, wholeNumberRule } from '../forms/rules';

/** A text that the choices make irrelevant has no rule. */
export function createTextSchema(
  t: TFunction,
  form: FormState,
  texts: ItemTexts,
): ObjectSchema<ItemTexts> {
  const anyText = string().defined();
  const hasCount = hasPlanFields(form) && form.choices.endType === 'count';
  const hasLaterPrice = hasPlanFields(form) && form.choices.priceType === 'promotion';
  const hasReminder = isReminderOn(form, texts.amount);
  return object({
    name: nameRule(t, MAX_ITEM_NAME_LENGTH),
    amount: amountRule(form.format),
    paymentCount: hasCount ? wholeNumberRule(t, 1, MAX_PAYMENT_COUNT) : anyText,
    laterAmount: hasLaterPrice ? amountRule(form.format) : anyText,
    remindDays: hasReminder ? wholeNumberRule(t, 0, MAX_REMINDER_DAYS) : anyText,
  });
}

/** The payments with which a promotion can end, and the chosen one among them. */
export function listLaterPricePayments(form: FormState, texts: ItemTexts) {
  const { item } = buildWholeItem(form, texts);
  const { laterPriceKey } = form.choices;
  const first = getFirstOccurrence(item);
  const payments = listStartPayments(item, first).slice(1);
  const isAfterFirst = laterPriceKey !== undefined && laterPriceKey > first.key;
  return { payments, chosen: payments.find(({ key }) => isAfterFirst && key >= laterPriceKey) };
}

interface ChoiceErrors {
  endDate?: string;
  laterPriceKey?: string;
}

export function findChoiceErrors(t: TFunction, form: FormState, texts: ItemTexts): ChoiceErrors {
  const { endType, endDate, schedule, priceType } = form.choices;
  const errors: ChoiceErrors = {};
  if (!hasPlanFields(form)) return errors;
  if (endType === 'date' && endDate && endDate < schedule.anchorDate) {
    errors.endDate = t('editor.end.tooEarly');
  }
  if (priceType === 'promotion' && !listLaterPricePayments(form, texts).chosen) {
    errors.laterPriceKey = t('editor.price.noPayment');
  }
  return errors;
}
