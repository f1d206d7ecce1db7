import { monthOf } from '../../budget/calendar';
import { setDueDate } from '../../budget/edits/anchors';
import { applyTermsEdit } from '../../budget/edits/termsEdit';
import {
  getIntervalName,
  INTERVAL_PRESETS,
  type IntervalName,
  isSameInterval,
} from '../../budget/interval';
import { cleanName } from '../../budget/names';
import { resolveStart, setInitialTerms } from '../../budget/newItem';
import { getReferencePayment, getTerms } from '../../budget/terms';
import { MAX_INTERVAL_COUNT, MAX_REMINDER_DAYS } from '../../constants/limits';
import type { Format } from '../../i18n/format';
import type { Day } from '../../types/calendar';
import type { BookingMode, ItemKind, RecurringItem } from '../../types/item';
import type { IntervalUnit, Schedule } from '../../types/schedule';
import { parseWholeNumber } from '../forms/rules';

/** An item as its form holds it. */
export interface ItemValues {
  kind: ItemKind;
  name: string;
  amount: string;
  startDate: Day;
  interval: IntervalName;
  customCount: string;
  customUnit: IntervalUnit;
  yearlyMode: BookingMode;
  categoryId: string;
  personId: string;
  shared: boolean;
  endDate: Day | null;
  /** Null until the user decides, and meanwhile on for a large expense. */
  remind: boolean | null;
  remindDays: string;
}

export interface ItemContext {
  item: RecurringItem;
  isNew: boolean;
  today: Day;
  format: Format;
  reminderThreshold: number;
}

export function toValues({ item, today, format }: ItemContext): ItemValues {
  const { key, scheduledDate, schedule } = getReferencePayment(item, monthOf(today));
  const terms = getTerms(item, key);
  const isBlank = terms.amountCents === 0;
  return {
    kind: item.kind,
    name: item.name,
    amount: isBlank ? '' : format.amountInput(terms.amountCents),
    startDate: scheduledDate,
    interval: getIntervalName(schedule),
    customCount: String(schedule.intervalCount),
    customUnit: schedule.intervalUnit === 'once' ? 'month' : schedule.intervalUnit,
    yearlyMode: item.bookingMode,
    categoryId: item.categoryId,
    personId: terms.personId,
    shared: terms.isShared,
    endDate: item.end?.date ?? null,
    remind: isBlank ? null : item.remind,
    remindDays: String(item.remindDaysBefore),
  };
}

export function toSchedule(values: ItemValues, { item, today }: ItemContext): Schedule {
  const { schedule } = getReferencePayment(item, monthOf(today));
  const intervalCount = parseWholeNumber(values.customCount, 1, MAX_INTERVAL_COUNT) ?? 1;
  const interval =
    values.interval === 'custom'
      ? { intervalUnit: values.customUnit, intervalCount }
      : INTERVAL_PRESETS[values.interval];
  return isSameInterval(interval, schedule)
    ? setDueDate(schedule, values.startDate)
    : { ...interval, anchorDate: values.startDate };
}

/** Returns the item as the form would save it. An invalid field counts as empty or unchanged. */
export function toItem(values: ItemValues, context: ItemContext): RecurringItem {
  const { item, isNew, today, format, reminderThreshold } = context;
  const { kind, categoryId, personId, shared: isShared, endDate } = values;
  const stored = toValues(context);
  const amountCents = format.centsOf(values.amount);
  const schedule = toSchedule(values, context);
  const typedEnd = endDate ? { date: endDate, isRefunded: false } : undefined;
  const updated = {
    ...item,
    kind,
    name: cleanName(values.name),
    categoryId,
    bookingMode: values.yearlyMode,
    end: endDate === stored.endDate ? item.end : typedEnd,
    remind: values.remind ?? (kind === 'expense' && amountCents >= reminderThreshold),
    remindDaysBefore:
      parseWholeNumber(values.remindDays, 0, MAX_REMINDER_DAYS) ?? item.remindDaysBefore,
  };
  if (isNew)
    return resolveStart(
      setInitialTerms(updated, { amountCents, schedule, personId, isShared }),
      today,
    );

  const shown = getReferencePayment(item, monthOf(today));
  const keepsSchedule =
    values.startDate === stored.startDate && isSameInterval(schedule, shown.schedule);
  return applyTermsEdit(updated, {
    shown,
    amountCents: amountCents === format.centsOf(stored.amount) ? undefined : amountCents,
    schedule: keepsSchedule ? undefined : schedule,
    personId: personId === stored.personId ? undefined : personId,
    isShared: isShared === stored.shared ? undefined : isShared,
  });
}
