// Turns the form's values into an item or an edit. An invalid text counts as empty or unchanged.
import type { FormContext, ItemChoices, ItemTexts } from './itemValues';
import { getFirstDay, getMonth, shiftDay } from '../../budget/calendar';
import { pickLater } from '../../budget/collections';
import type { TermsEdit } from '../../budget/edits/termsEdit';
import { setValue } from '../../budget/history';
import { canSpread, isOneOff } from '../../budget/interval';
import { cleanName } from '../../budget/names';
import {
  findRunningOption,
  getDefaultMode,
  resolveStart,
  type RunningOption,
  setInitialTerms,
} from '../../budget/newItem';
import type { Occurrence } from '../../budget/occurrences';
import { isSameSchedule } from '../../budget/schedule';
import { getTerms } from '../../budget/terms';
import { FIRST_DAY, MAX_PAYMENT_COUNT, MAX_REMINDER_DAYS } from '../../constants/limits';
import type { Day } from '../../types/calendar';
import type { BookingMode, ItemEnd, RecurringItem } from '../../types/item';
import type { Schedule } from '../../types/schedule';
import { parseWholeNumber } from '../forms/rules';

export interface FormState extends FormContext {
  choices: ItemChoices;
}

export const isScheduleEdited = (schedule: Schedule, shown: Occurrence): boolean =>
  schedule.anchorDate !== shown.scheduledDate || !isSameSchedule(shown.schedule, schedule);

/** A trial runs up to the first payment. */
export const getTrialEndDate = (firstDate: Day): Day =>
  pickLater(shiftDay(firstDate, -1), FIRST_DAY);

/** Whether the form offers an end and a later price. */
export const hasPlanFields = ({ mode, choices }: FormState): boolean =>
  mode !== 'change' && !isOneOff(choices.schedule);

/** Whether the date is that of the very first payment, so that the item cannot be running yet. */
export const hasFixedStart = (form: FormState): boolean =>
  hasPlanFields(form) && (form.choices.endType === 'count' || form.choices.priceType === 'trial');

function buildEnd(form: FormState, texts?: ItemTexts): ItemEnd | undefined {
  const { endType, endDate } = form.choices;
  if (form.mode === 'change') return form.item.end;
  if (!hasPlanFields(form) || endType === 'never') return undefined;
  if (endType === 'date' && endDate) return { date: endDate, isRefunded: false };
  return { paymentCount: parseWholeNumber(texts?.paymentCount ?? '', 1, MAX_PAYMENT_COUNT) ?? 1 };
}

export function getBookingMode(form: FormState): BookingMode {
  const { bookingMode, kind, schedule } = form.choices;
  if (bookingMode) return bookingMode;
  const keepsStoredMode = form.mode !== 'create' && !canSpread(schedule);
  return keepsStoredMode ? form.item.bookingMode : getDefaultMode(kind, schedule, buildEnd(form));
}

/** Until the user decides, the reminder is on for a large expense. */
export function isReminderOn({ choices, format, reminderThreshold }: FormState, amount: string) {
  return (
    choices.remind ?? (choices.kind === 'expense' && format.centsOf(amount) >= reminderThreshold)
  );
}

/** Applies the fields that belong to the whole item, and leaves its histories as they are. */
export function applyItemFields(form: FormState, texts: ItemTexts): RecurringItem {
  const { item, choices, today } = form;
  const isPaidManually = choices.isPaidManually && choices.kind === 'expense';
  return {
    ...item,
    kind: choices.kind,
    name: cleanName(texts.name),
    categoryId: choices.categoryId ?? item.categoryId,
    bookingMode: getBookingMode(form),
    end: buildEnd(form, texts),
    remind: isReminderOn(form, texts.amount),
    remindDaysBefore:
      parseWholeNumber(texts.remindDays, 0, MAX_REMINDER_DAYS) ?? item.remindDaysBefore,
    paidManuallyFrom: isPaidManually ? (item.paidManuallyFrom ?? today) : undefined,
    note: choices.note,
    contract: choices.contract,
  };
}

/** The terms that differ from those of the shown payment. */
export function buildTermsEdit({ item, shown, choices, format }: FormState, texts: ItemTexts) {
  const stored = getTerms(item, shown.key);
  const amountCents = format.centsOf(texts.amount);
  const edit: TermsEdit = { shown };
  if (amountCents !== stored.amountCents) edit.amountCents = amountCents;
  if (isScheduleEdited(choices.schedule, shown)) edit.schedule = choices.schedule;
  if (choices.personId !== stored.personId) edit.personId = choices.personId;
  if (choices.isShared !== stored.isShared) edit.isShared = choices.isShared;
  return edit;
}

/** The whole item, starting with a payment on the form's date. */
function buildTypedItem(form: FormState, texts: ItemTexts): RecurringItem {
  const { kind, schedule, personId, isShared, laterPriceKey } = form.choices;
  const priceType = hasPlanFields(form) ? form.choices.priceType : 'constant';
  const item: RecurringItem = {
    ...setInitialTerms(applyItemFields(form, texts), {
      amountCents: form.format.centsOf(texts.amount),
      schedule,
      personId,
      isShared: isShared && kind === 'expense',
    }),
    trialEndDate: priceType === 'trial' ? getTrialEndDate(schedule.anchorDate) : undefined,
  };
  const laterCents = form.format.centsOf(texts.laterAmount);
  // The initial price stays even if the later one starts on the form's date: the item can be running.
  return priceType === 'promotion' && laterPriceKey && laterCents > 0
    ? { ...item, amounts: setValue(item.amounts, laterPriceKey, laterCents) }
    : item;
}

interface WholeItem {
  /** As it is saved, unless the user answers `question` with yes. */
  item: RecurringItem;
  /** For a spread bill, which counts as running unless the user switches that off. */
  note?: RunningOption;
  question?: RunningOption;
}

export function buildWholeItem(form: FormState, texts: ItemTexts): WholeItem {
  const { mode, choices, shown, startMonth, today } = form;
  const typed = buildTypedItem(form, texts);
  if (hasFixedStart(form)) return { item: typed };

  const referenceDay = startMonth ? getFirstDay(startMonth) : today;
  const option = findRunningOption(typed, referenceDay);
  const note = option?.isDefault ? option : undefined;
  const keepsStart =
    mode === 'replace' &&
    choices.isRunning === undefined &&
    !isScheduleEdited(choices.schedule, shown);
  if (keepsStart) return { item: { ...typed, startDate: form.item.startDate }, note };

  const isRunning = option && option.isDefault && (choices.isRunning ?? true);
  const item = resolveStart(typed, referenceDay, isRunning);
  if (note || (startMonth && startMonth > getMonth(today))) return { item, note };

  // Started from a past month, the date can still be moved beyond the current one.
  const currentOption = startMonth ? findRunningOption(typed, today) : option;
  return { item, question: currentOption?.isDefault ? undefined : currentOption };
}
